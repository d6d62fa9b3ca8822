import { copyToClipboard } from '../../services/clipboard';
import { IconButton } from './IconButton';

export function CopyButton({ text, label, variant }) {
  return (
    <IconButton
      icon="content-copy"
      variant={variant}
      label={label}
      onPress={() => copyToClipboard(text)}
    />
  );
}
