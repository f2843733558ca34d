import { StyleSheet, Text, View } from 'react-native';
import { FONT_FAMILIES } from '../../design/tokens.js';
import { getHeight, getWidth, scaleRect } from '../../services/overlay/geometry.js';

// Nunito's own line height. Android clips accents in a shorter line, so lines overlap instead.
const GLYPH_HEIGHT_RATIO = 1.4;

/** One box of the layout, at `scale` view units per image pixel. Its soft edge blends into the photo. */
export function OverlayBox({ box, scale, languageCode }) {
  const bounds = scaleRect(box.bounds, scale);
  const [fontSize, linePitch, padding] = [box.fontSize, box.lineHeight, box.padding].map(
    (length) => length * scale,
  );
  const lineHeight = fontSize * GLYPH_HEIGHT_RATIO;
  const firstLineTop = (getHeight(bounds) - (box.lines.length - 1) * linePitch - lineHeight) / 2;
  const boxStyle = {
    left: bounds.left,
    top: bounds.top,
    width: getWidth(bounds),
    height: getHeight(bounds),
    borderRadius: padding * 2,
    backgroundColor: box.backgroundColor,
    boxShadow: `0 0 2px 1px ${box.backgroundColor}`,
  };
  // Widths are estimates, so a line may use the padding on its free side, and shrinks beyond that.
  const lineStyle = {
    left: box.alignment === 'left' ? padding : 0,
    right: box.alignment === 'right' ? padding : 0,
    fontSize,
    lineHeight,
    color: box.textColor,
    textAlign: box.alignment,
    writingDirection: box.isRightToLeft ? 'rtl' : 'ltr',
  };
  return (
    <View accessible testID="camera-box" style={[styles.box, boxStyle]}>
      {box.lines.map((line, lineIndex) => (
        <Text
          key={lineIndex}
          lang={languageCode}
          numberOfLines={1}
          ellipsizeMode="clip"
          adjustsFontSizeToFit
          allowFontScaling={false}
          style={[styles.line, lineStyle, { top: firstLineTop + lineIndex * linePitch }]}
        >
          {line}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { position: 'absolute' },
  line: { position: 'absolute', fontFamily: FONT_FAMILIES.bold },
});
