import { Photo } from '../photos/Photo';

export function ReceiptPhoto({ spaceId, receiptId, ...photoProps }) {
  return <Photo path={`/spaces/${spaceId}/receipts/${receiptId}/file`} {...photoProps} />;
}
