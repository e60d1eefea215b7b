export {ConfirmationProvider, useConfirmation} from './ConfirmationProvider';
export {useDiscardConfirmation} from './useDiscardConfirmation';
