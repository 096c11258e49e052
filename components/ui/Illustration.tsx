import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import type { IconName } from '@/constants/icons';
import { useTheme } from '@/contexts/ThemeContext';

import { ARROW_PATH } from './BrandMark';
import { Icon } from './Icon';

const WIDTH = 180;
const HEIGHT = 148;
const TRAIL_THROUGH_CENTER = 'M24 116C58 116 46 76 76 78S128 100 150 46';
const TRAIL_AROUND_ICON = 'M24 118C60 136 140 138 152 48';

/** The picture of an empty or error state: a dotted trail, which passes around `icon` if there is one. */
export function Illustration({ icon }: { icon?: IconName }): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.container}>
      <Svg width={WIDTH} height={HEIGHT} style={StyleSheet.absoluteFill}>
        <Circle cx={WIDTH / 2} cy={HEIGHT / 2} r={72} fill={colors.primaryForeground} opacity={0.09} />
        <Path
          d={icon ? TRAIL_AROUND_ICON : TRAIL_THROUGH_CENTER}
          fill="none"
          stroke={colors.primaryForeground}
          strokeWidth={4}
          strokeLinecap="round"
          strokeDasharray="2 11"
        />
        <Circle cx={11} cy={113} r={8} fill={colors.primaryForeground} />
        <Path
          d={ARROW_PATH}
          transform="translate(168 10) rotate(27) scale(.8)"
          fill={colors.accent}
          stroke={colors.accent}
          strokeWidth={5}
          strokeLinejoin="round"
        />
      </Svg>
      {icon && <Icon name={icon} size={56} color="primaryForeground" />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { width: WIDTH, height: HEIGHT, alignItems: 'center', justifyContent: 'center' },
});
