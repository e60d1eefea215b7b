export {Overlay} from './Overlay';
export {OverlayHost, OverlayProvider} from './OverlayProvider';
