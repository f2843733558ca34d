import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { OverlayBox } from './OverlayBox.js';

/** Draws `overlay` over an image that is centred in `viewSize` at `scale`, turned to its text. */
export const OverlayLayer = memo(function OverlayLayer({ overlay, viewSize, scale }) {
  const width = overlay.imageSize.width * scale;
  const height = overlay.imageSize.height * scale;
  const frameStyle = {
    left: (viewSize.width - width) / 2,
    top: (viewSize.height - height) / 2,
    width,
    height,
    transform: [{ rotate: `${overlay.angle.toFixed(4)}rad` }],
  };
  return (
    <View style={[styles.layer, frameStyle]}>
      {overlay.boxes.map((box) => (
        <OverlayBox
          key={box.blockIndex}
          box={box}
          scale={scale}
          languageCode={overlay.targetLang}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({ layer: { position: 'absolute', pointerEvents: 'none' } });
