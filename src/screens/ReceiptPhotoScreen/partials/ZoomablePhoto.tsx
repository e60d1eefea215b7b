import {RADII} from '@constants/layout';
import {ReceiptImage} from '@screens/partials/ReceiptImage';
import {useTheme} from '@theme/ThemeProvider';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {fitContainer, ResumableZoom, type Size} from 'react-native-zoom-toolkit';

/** A double tap zooms to this scale. */
const MAX_SCALE = 4;
/** Applies until the photo has loaded. */
const DEFAULT_ASPECT_RATIO = 3 / 4;

export function ZoomablePhoto({fileName, onError}: {fileName: string; onError(): void}) {
  const {colors} = useTheme();
  const [frameSize, setFrameSize] = useState<Size<number>>();
  const [aspectRatio, setAspectRatio] = useState(DEFAULT_ASPECT_RATIO);
  return (
    <View
      onLayout={event => setFrameSize(event.nativeEvent.layout)}
      style={[styles.frame, {backgroundColor: colors.brand}]}>
      {frameSize && (
        <ResumableZoom extendGestures maxScale={MAX_SCALE}>
          <ReceiptImage
            accessible
            fileName={fileName}
            contentFit="contain"
            // A bitmap reduced to the size of the view would blur when zoomed.
            allowDownscaling={false}
            onLoad={({source}) => setAspectRatio(source.width / source.height)}
            onError={onError}
            style={fitContainer(aspectRatio, frameSize)}
          />
        </ResumableZoom>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {flex: 1, borderRadius: RADII.summaryCard, overflow: 'hidden'},
});
