export * from './ReceiptPhotoScreen';
