export {type Confirmation, ConfirmationProvider, useConfirmation} from './ConfirmationProvider';
export {Dialog} from './Dialog';
export {useDiscardConfirmation} from './useDiscardConfirmation';
