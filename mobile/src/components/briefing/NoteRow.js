import { useNavigation } from '@react-navigation/native';
import ArrowUpFromDot from 'lucide-react-native/icons/arrow-up-from-dot';
import BookOpen from 'lucide-react-native/icons/book-open';
import CarFront from 'lucide-react-native/icons/car-front';
import Columns2 from 'lucide-react-native/icons/columns-2';
import Droplets from 'lucide-react-native/icons/droplets';
import Eye from 'lucide-react-native/icons/eye';
import Flag from 'lucide-react-native/icons/flag';
import Flashlight from 'lucide-react-native/icons/flashlight';
import Hand from 'lucide-react-native/icons/hand';
import MapPinX from 'lucide-react-native/icons/map-pin-x';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Moon from 'lucide-react-native/icons/moon';
import Route from 'lucide-react-native/icons/route';
import Sunset from 'lucide-react-native/icons/sunset';
import ThermometerSun from 'lucide-react-native/icons/thermometer-sun';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Truck from 'lucide-react-native/icons/truck';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTone } from '../../theme/Tone.js';
import { IconDisc, Row, Stack, Tag, Text, Touchable } from '../index.js';

const KINDS = { danger: 'danger', caution: 'warning', advice: 'accent' };
const ICONS = {
  lights: Flashlight,
  dark_start: Moon,
  dark_finish: Sunset,
  checkpoint_in_hazard: MapPinX,
  main_road: Truck,
  rush_hour: CarFront,
  midday_heat: ThermometerSun,
  long_stretch: Route,
  no_hazards: Eye,
  hydration_regroup: Droplets,
  single_file: ArrowUpFromDot,
  call_out_potholes: Megaphone,
  stay_together: Users,
  two_abreast: Columns2,
  hand_signals: Hand,
  last_rider: Flag,
};

/** A worded note. If a lesson explains it, the whole row opens that lesson. */
export function NoteRow({ note: { code, severity, title, body, lesson, isNew } }) {
  const { t } = useTranslation();
  const tone = useTone();
  const navigation = useNavigation();
  const Frame = lesson ? Touchable : View;
  const link = lesson && {
    label: [t(`briefing.severity.${severity}`), isNew && t('briefing.new'), title, body, t('briefing.lesson')]
      .filter(Boolean)
      .join('. '),
    onPress: () => navigation.navigate('Lesson', { topic: lesson }),
  };

  return (
    <Frame style={styles.row} {...link}>
      <IconDisc icon={ICONS[code] ?? TriangleAlert} kind={KINDS[severity]} />
      <Stack gap={2} grow>
        {isNew && <Tag kind="warning" label={t('briefing.new')} />}
        <Row gap={8}>
          <Text variant="strong" style={styles.title}>
            {title}
          </Text>
          {lesson && <BookOpen color={tone.accent} size={18} />}
        </Row>
        <Text variant="small" color="muted">
          {body}
        </Text>
      </Stack>
    </Frame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12, paddingVertical: 4 },
  title: { flex: 1 },
});
