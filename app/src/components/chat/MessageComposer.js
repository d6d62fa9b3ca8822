import { createMessageSchema } from '@hanjip/domain/schemas/messageSchemas';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radii, sizes, spacing } from '../../config/theme';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useDirection } from '../../hooks/useLanguage';
import { createThemedStyles } from '../../hooks/useTheme';
import { getTextAlignmentStyle, getWritingDirection } from '../../utils/writingDirection';
import { BaseInput, FieldError, IconButton, ToastObstacle, useTextStyle } from '../ui';
import { validateFormValues } from '../ui/form';

const MAX_INPUT_HEIGHT = 132;

/** Holds the draft itself, so that typing does not re-render the message list. */
export function MessageComposer({ onSend }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const textStyle = useTextStyle('body');
  const direction = useDirection();
  const isOnline = useIsOnline();
  const [draft, setDraft] = useState('');
  const [validationError, setValidationError] = useState(null);
  const hasText = draft.trim() !== '';
  const error = hasText && !isOnline ? t('chat.offline') : validationError;
  const verticalPadding = (sizes.touchTarget - textStyle.lineHeight) / 2;

  function changeDraft(text) {
    setDraft(text);
    setValidationError(null);
  }

  function sendDraft() {
    const { request, errors } = validateFormValues({
      values: { body: draft },
      schema: createMessageSchema,
      buildRequest: (values) => ({ ...values, id: randomUUID() }),
    });
    if (errors) {
      setValidationError(errors.body);
      return;
    }
    onSend(request);
    setDraft('');
  }

  return (
    <ToastObstacle style={styles.composer}>
      {error && <FieldError message={error} />}
      <View style={styles.row}>
        <BaseInput
          multiline
          aria-label={t('chat.messageLabel')}
          placeholder={t('chat.placeholder')}
          value={draft}
          onChangeText={changeDraft}
          style={[
            textStyle,
            styles.input,
            { paddingTop: verticalPadding, paddingBottom: verticalPadding },
            getTextAlignmentStyle('start', direction, getWritingDirection(draft, direction)),
          ]}
        />
        <IconButton
          icon="send"
          variant="primary"
          label={t('chat.send')}
          isDisabled={!hasText || !isOnline}
          onPress={sendDraft}
        />
      </View>
    </ToastObstacle>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  composer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  input: {
    flex: 1,
    minHeight: sizes.touchTarget,
    maxHeight: MAX_INPUT_HEIGHT,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.xl,
    backgroundColor: colors.surface,
  },
}));
