import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';

export const REMINDER_LABELS = { none: 'None', notification: 'Notification', alarm: 'Alarm' };

export const REMINDER_ICONS = { none: BellOff, notification: Bell, alarm: AlarmClock };
