import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { WorkingHoursSheet } from '../../components/WorkingHoursSheet';
import { useFormatters } from '../../hooks/useFormatters';
import { updateAccount } from '../../store/session';
import { SettingsRow } from './SettingsRow';

export function WorkingHoursRow({ start, end }) {
  const dispatch = useDispatch();
  const { formatShortTime } = useFormatters();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <SettingsRow
        icon={Clock}
        label="Working hours"
        value={`${formatShortTime(start)} – ${formatShortTime(end)}`}
        onPress={() => setIsSheetVisible(true)}
      />
      <WorkingHoursSheet
        isVisible={isSheetVisible}
        start={start}
        end={end}
        onChange={hours => dispatch(updateAccount({ workStart: hours.start, workEnd: hours.end }))}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
