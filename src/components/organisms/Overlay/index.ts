export {Overlay} from './Overlay';
export {OverlayHost, OverlayProvider, useHasOpenOverlay} from './OverlayProvider';
