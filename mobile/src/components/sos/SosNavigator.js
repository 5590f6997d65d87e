import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import { useSelector } from 'react-redux';
import { useRider } from '../../data/hooks/useRider.js';

// Only the most pressing alert comes up by itself, or the others would count as seen after a flash.
// None may cover the script of a rider who is on the phone to the police.
function selectUnseenAlertId({ sos }) {
  const alert = sos.alerts?.[0];
  return alert && !alert.isSeen && !sos.open ? alert.id : null;
}

/** Brings up the guide after an SOS, and the alert screen when this rider is someone's contact. */
export function SosNavigator() {
  const navigation = useNavigation();
  const { sos } = useRider();
  const { dismissAll } = useBottomSheetModal();
  const isGuideDue = useSelector((state) => state.sos.isGuideDue);
  const alertId = useSelector(selectUnseenAlertId);

  useEffect(() => {
    if (!isGuideDue && !alertId) return;
    Keyboard.dismiss();
    dismissAll();
    if (!isGuideDue) return void navigation.navigate('SosAlert', { id: alertId });
    navigation.navigate('SosGuide');
    sos.guideShown();
  }, [isGuideDue, alertId, navigation, dismissAll, sos]);

  return null;
}
