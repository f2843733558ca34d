import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BUBBLE_OPACITY_RANGE } from '../../data/limits.js';
import { IconTile } from '../../design/IconTile.js';
import { useSetting } from '../../hooks/useSetting.js';
import { SliderRow } from './SliderRow.js';

export function BubbleOpacityRow() {
  const { t, i18n } = useTranslation('settings');
  const setting = useSetting('bubbleOpacity');
  return (
    <SliderRow
      label={t('bubbleOpacity')}
      range={BUBBLE_OPACITY_RANGE}
      valueText={setting.value.toLocaleString(i18n.language, { style: 'percent' })}
      preview={
        <View testID="bubble-preview" style={{ opacity: setting.value }}>
          <IconTile isRound icon="language" color="onPrimary" backgroundColor="primary" />
        </View>
      }
      {...setting}
    />
  );
}
