export {ArchiveField} from './ArchiveField';
export {LabelNameField} from './LabelNameField';
export {type EditableLabel, toStoredName} from './labelNames';
export {LabelSheetBody} from './LabelSheetBody';
