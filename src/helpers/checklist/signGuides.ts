import type { Sign } from '../../types/checklist';

type SignGuide = {
  name: string;
  /** One line, for the list of signs. */
  summary: string;
  appearance: string;
  whereToLook: string;
  howToTest: string;
  confusedWith: string;
  /** The placeholder of the editor's location field. */
  exampleLocation: string;
};

export const SIGN_GUIDES: Record<Sign, SignGuide> = {
  mud_tubes: {
    name: 'Mud tubes',
    summary: 'Pencil-wide dirt trails on walls',
    appearance: 'Tunnels of packed soil, about as wide as a pencil, that climb from the ground.',
    whereToLook: 'On the foundation, piers and joists, and where pipes come in.',
    howToTest:
      'Open a short piece and leave the rest for the inspector. Pale insects or a quick repair mean it’s in use. An empty tube proves nothing.',
    confusedWith: 'Mud dauber wasp nests, which are lumps or short pipes that lead nowhere.',
    exampleLocation: 'North wall',
  },
  frass: {
    name: 'Frass',
    summary: 'Piles of tiny, sand-like pellets',
    appearance:
      'Hard, six-sided droppings about 1 mm long, heaped under a pinhole. Drywood termites leave them; subterranean termites don’t.',
    whereToLook: 'On windowsills, in the attic, and under wooden furniture and trim.',
    howToTest:
      'Take a photo, seal some in a bag and sweep up the rest. Look again in a few days for a new pile.',
    confusedWith:
      'Carpenter ant shavings, which have insect parts mixed in, and the fine powder that wood beetles leave.',
    exampleLocation: 'Attic floor',
  },
  blistered_paint: {
    name: 'Blistered paint',
    summary: 'Bubbles with no water source',
    appearance: 'Paint that ripples or bubbles, sometimes with pinholes plugged with soil.',
    whereToLook: 'On baseboards, door and window frames, and drywall.',
    howToTest:
      'Rule out a leak first, then press the spot gently. Note if it gives way or has dirt behind it.',
    confusedWith: 'Water damage, and paint that never stuck well.',
    exampleLocation: 'Front hall',
  },
  hollow_wood: {
    name: 'Hollow wood',
    summary: 'Sounds papery when tapped',
    appearance: 'Wood that looks whole, but is only a thin skin over tunnels.',
    whereToLook: 'In trim, steps and the boards that rest on top of the foundation.',
    howToTest:
      'Tap along the wood with a screwdriver handle. Where the sound turns hollow, press lightly with the tip.',
    confusedWith:
      'Rot, doors that are built hollow, and carpenter ant tunnels, which are smooth and clean.',
    exampleLocation: 'Porch steps',
  },
  shed_wings: {
    name: 'Shed wings',
    summary: 'Piles by windows and lights',
    appearance: 'Small heaps of thin wings that all match in size and shape.',
    whereToLook: 'On windowsills, under lights, in spider webs and in the bathtub.',
    howToTest: 'Spread a few out flat and compare them. A termite’s four wings are the same size.',
    confusedWith: 'Ant wings, which come in two sizes, and winged seeds.',
    exampleLocation: 'Kitchen sill',
  },
};
