import Hand from 'lucide-react-native/icons/hand';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Mic from 'lucide-react-native/icons/mic';
import Share2 from 'lucide-react-native/icons/share-2';
import Smartphone from 'lucide-react-native/icons/smartphone';
import WifiOff from 'lucide-react-native/icons/wifi-off';

/** The content of AssistantScreen by platform. The iOS phrases are those of the App Shortcut. */
export const ASSISTANT_GUIDES = {
  ios: {
    title: 'Add tasks with Siri',
    message: "There's nothing to set up, and it works while your iPhone is locked.",
    shortcutsUrl: 'shortcuts://',
    sections: [
      {
        title: 'How it works',
        rows: [
          {
            icon: Mic,
            label: '“Siri, add a note to Voice Do”',
            detail: '“Add a task to Voice Do” and “New Voice Do note” work too.',
          },
          {
            icon: MessageCircle,
            label: "Say what's on your mind",
            detail: 'Like “buy milk tomorrow and remind me to call Mom at 7”.',
          },
          {
            icon: ListChecks,
            label: 'Siri tells you what was added',
            detail: 'It answers once your reminders are set.',
          },
        ],
      },
      {
        title: 'Good to know',
        rows: [
          {
            icon: WifiOff,
            label: 'Your note is never lost',
            detail: "If it can't finish, Siri says so. Open Voice Do and it carries on.",
          },
          {
            icon: Smartphone,
            label: 'Start it with one press',
            detail: 'In Shortcuts, put “Add a note” on your Home Screen or Action button.',
          },
        ],
      },
    ],
  },
  android: {
    title: 'Capture from anywhere',
    message:
      "Your assistant can open Voice Do, but it can't take the note for you. These are the quickest ways in.",
    sections: [
      {
        title: 'Ways to start',
        rows: [
          {
            icon: Mic,
            label: '“Hey Google, open Voice Do”',
            detail: "Then tap the microphone and say what's on your mind.",
          },
          {
            icon: Hand,
            label: 'Touch and hold the app icon',
            detail: 'Choose Record to start right away. Drag it to your home screen for one tap.',
          },
          {
            icon: Share2,
            label: 'Share text from any app',
            detail: 'Pick Voice Do, and it opens as a note for you to check and send.',
          },
        ],
      },
    ],
  },
};
