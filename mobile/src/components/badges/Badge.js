import Bike from 'lucide-react-native/icons/bike';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Flag from 'lucide-react-native/icons/flag';
import Flame from 'lucide-react-native/icons/flame';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Lock from 'lucide-react-native/icons/lock';
import Milestone from 'lucide-react-native/icons/milestone';
import Radio from 'lucide-react-native/icons/radio';
import Route from 'lucide-react-native/icons/route';
import Siren from 'lucide-react-native/icons/siren';
import TrafficCone from 'lucide-react-native/icons/traffic-cone';
import Users from 'lucide-react-native/icons/users';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../theme/index.js';
import { metals } from '../../theme/metals.js';
import { Lettering } from '../Lettering.js';
import { Medal } from './Medal.js';

const ICONS = {
  contacts: HeartHandshake,
  sosRehearsals: Siren,
  watchedDays: Radio,
  approvedReports: TrafficCone,
  finishedLessons: GraduationCap,
  togetherRides: Users,
  riddenEvents: CalendarCheck,
  hostedEvents: Flag,
  rides: Bike,
  streakDays: Flame,
  totalKm: Route,
  longestKm: Milestone,
};

/** A medal in its tier's shape, struck with its subject and target. Until earned it is grey and padlocked. */
export function Badge({ badge: { fact, target, tier, earnedAt }, size = 96 }) {
  const metal = earnedAt ? metals[tier] : metals.locked;
  const Icon = ICONS[fact];
  const hasFigure = target > 1;
  const fontSize = size * (target < 1000 ? 0.25 : 0.19);
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Medal tier={tier} metal={metal} size={size} />
      <View style={[StyleSheet.absoluteFill, styles.stamp]}>
        <Icon color={metal.ink} size={size * (hasFigure ? 0.2 : 0.36)} strokeWidth={2.2} />
        {hasFigure && <Lettering text={String(target)} size={fontSize} color={metal.ink} />}
      </View>
      {!earnedAt && (
        <View style={[styles.padlock, { padding: size * 0.06 }]}>
          <Lock color={colors.white} size={size * 0.15} strokeWidth={2.6} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stamp: { alignItems: 'center', justifyContent: 'center' },
  padlock: {
    position: 'absolute',
    right: '6%',
    bottom: '6%',
    borderRadius: radii.pill,
    backgroundColor: metals.locked.ink,
  },
});
