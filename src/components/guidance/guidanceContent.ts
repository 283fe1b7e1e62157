import type { LucideIcon } from 'lucide-react-native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Bug from 'lucide-react-native/icons/bug';
import HardHat from 'lucide-react-native/icons/hard-hat';
import KeyRound from 'lucide-react-native/icons/key-round';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import Moon from 'lucide-react-native/icons/moon';
import SprayCan from 'lucide-react-native/icons/spray-can';

export const FIRST_STEPS = [
  {
    title: 'Don’t spray',
    text: 'Spray misses the colony and hides the trail. Vacuum them up instead.',
  },
  {
    title: 'Keep samples in a sealed bag',
    text: 'Save a few insects and wings. Write down the date and the room.',
  },
  {
    title: 'Call a licensed inspector',
    text: 'Ask for a written report, and get three quotes before any treatment.',
  },
];

export type Topic = { icon: LucideIcon; title: string; summary: string; points: string[] };

export const SITUATION_TOPICS: Topic[] = [
  {
    icon: Moon,
    title: 'What to do tonight',
    summary: 'Ten minutes is enough',
    points: [
      'Bag a few insects and loose wings, then vacuum up the rest.',
      'Take a photo of the spot they came from. Note the time and roughly how many there were.',
      'Leave any holes and mud tubes as they are. They show the inspector where to look.',
      'Turn off outdoor lights and close the windows, since swarmers fly toward light.',
      'You can sleep at home as usual. The call to an inspector can wait until morning.',
    ],
  },
  {
    icon: SprayCan,
    title: 'If you already sprayed',
    summary: 'An inspection still works',
    points: [
      'Stop there, and don’t add more. Air out the room, and keep children and pets away for as long as the label says.',
      'Dead insects still make good samples. Wear gloves to bag a few.',
      'Tell the inspector what you used and where. A quiet spot doesn’t mean the colony is gone.',
      'If someone swallowed the product or feels ill, call Poison Control at 1-800-222-1222.',
    ],
  },
  {
    icon: Bug,
    title: 'After a flying ant',
    summary: 'Good news, with one catch',
    points: [
      'The result is about one insect. It can’t tell you that your home is free of termites.',
      'One winged ant has usually just flown in. Many indoors can mean a nest in the house.',
      'Carpenter ants are large, and slowly hollow out damp wood. Look for leaks, and for coarse shavings mixed with insect parts.',
      'If you find shavings, or the ants keep coming, call a licensed inspector.',
    ],
  },
  {
    icon: KeyRound,
    title: 'If you rent',
    summary: 'Tell your landlord in writing',
    points: [
      'Send your landlord the date, the room and your photos, and keep a copy of the message.',
      'Inspection and treatment are usually the owner’s job. Check your lease before you pay for either.',
    ],
  },
  {
    icon: HardHat,
    title: 'Crawlspace and ladder safety',
    summary: 'Before you go looking',
    points: [
      'Look from the opening with a flashlight first. Stay out if you see standing water, loose wires or animals, or smell gas.',
      'If you go in, tell someone. Wear gloves, eye protection and an N95 mask.',
      'Stand a ladder on firm, level ground, away from power lines. Keep off the top two steps, and don’t lean sideways.',
      'In an attic, step only on the joists. Never put your weight on wood that sounds hollow.',
    ],
  },
];

export const INSPECTOR_TOPICS: Topic[] = [
  {
    icon: MessageCircleQuestionMark,
    title: 'What to ask an inspector',
    summary: 'Six questions for the visit',
    points: [
      'Which pest is it, and is it active or old?',
      'How far has it spread?',
      'Which areas couldn’t you inspect?',
      'What treatment do you propose, and what is its active ingredient?',
      'Does the warranty pay for repairs, or only for another treatment?',
      'What does it cost to renew each year?',
    ],
  },
  {
    icon: BadgeCheck,
    title: 'How to check a license',
    summary: 'Your state keeps the list',
    points: [
      'Ask for the license number of the company and of the person who will come.',
      'Confirm both with your state’s pesticide agency, often part of its department of agriculture.',
      'Check that the license is current and covers termite work, and ask for proof of insurance or a bond.',
    ],
  },
];
