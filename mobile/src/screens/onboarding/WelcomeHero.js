import { NAMED_COLORS } from '@family/rules/accounts/palette';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Defs, Mask, Path, RadialGradient, Rect, Stop, G } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { MemberAvatar } from '../../components/members/MemberAvatar';
import { Pill } from '../../components/controls/Pill';

const [WIDTH, HEIGHT] = [360, 320];
const STREETS = 'M-10 96L370 44M-10 214L370 170M-10 310L370 268M62 -10L104 330M186 -10L214 330M296 -10L316 330';
const WALK = 'M84 208L200 190L194 136Q192 120 214 117L250 112';

const FAMILY = [
  { x: 256, y: 112, size: 104, character: 4, color: NAMED_COLORS.sunflower },
  { x: 76, y: 208, size: 88, character: 0, color: NAMED_COLORS.tomato },
  { x: 92, y: 78, size: 66, character: 3, color: NAMED_COLORS.jade },
  { x: 268, y: 254, size: 76, character: 1, color: NAMED_COLORS.sky },
];
const [CHILD] = FAMILY;

function Neighbourhood({ scale }) {
  const { color, tones, memberShades } = useTheme();
  const { ink } = memberShades(CHILD.color);
  return (
    <Svg width={WIDTH * scale} height={HEIGHT * scale} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
      <Defs>
        <RadialGradient id="fade">
          <Stop offset="0.45" stopColor="#FFFFFF" />
          <Stop offset="1" stopColor="#FFFFFF" stopOpacity="0" />
        </RadialGradient>
        <Mask id="vignette">
          <Rect width={WIDTH} height={HEIGHT} fill="url(#fade)" />
        </Mask>
      </Defs>
      <G mask="url(#vignette)">
        <Rect width={WIDTH} height={HEIGHT} fill={color.accent} opacity={0.22} />
        <Path d={STREETS} stroke={tones.accent.ink} strokeWidth={12} opacity={0.2} />
      </G>
      <Circle
        cx={CHILD.x}
        cy={CHILD.y}
        r={76}
        fill={CHILD.color}
        fillOpacity={0.12}
        stroke={CHILD.color}
        strokeWidth={1.5}
      />
      <Path d={WALK} fill="none" stroke={ink} strokeWidth={5} strokeLinecap="round" strokeDasharray="0.1 11" />
    </Svg>
  );
}

/** A picture of the app's job: a family on a map, and a child who has just reached school. It fills the room left. */
export function WelcomeHero() {
  const { t } = useTranslation();
  const [scale, setScale] = useState(0);
  const fit = ({ nativeEvent: { layout } }) => setScale(Math.min(layout.width / WIDTH, layout.height / HEIGHT));

  return (
    <View
      aria-hidden
      onLayout={fit}
      style={{ flexGrow: 1, minHeight: 170, alignItems: 'center', justifyContent: 'center' }}
    >
      {scale > 0 && (
        <View style={{ position: 'absolute' }}>
          <Neighbourhood scale={scale} />
          {FAMILY.map(({ x, y, size, ...member }) => (
            <MemberAvatar
              key={member.color}
              member={member}
              size={size * scale}
              style={{ position: 'absolute', left: (x - size / 2) * scale, top: (y - size / 2) * scale }}
            />
          ))}
          <Pill
            icon="notifications"
            maxFontSizeMultiplier={1}
            color={CHILD.color}
            label={t('onboarding.welcome.sampleAlert')}
            style={{ position: 'absolute', right: (WIDTH - CHILD.x) * scale - 80, top: 52 * scale - 24 }}
          />
        </View>
      )}
    </View>
  );
}
