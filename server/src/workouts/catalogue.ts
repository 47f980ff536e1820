import type {BodyArea} from '@physio/contract';

export interface BuiltInExercise {
  /** Plans refer to it, so it never changes. */
  id: string;
  /** Names its clip and poster in assets/clips. */
  slug: string;
  title: string;
  bodyArea: BodyArea;
  instructions: string;
}

/** Model-written, and not reviewed by a clinician. */
export const BUILT_IN_EXERCISES = [
  {
    id: '01184a4c-4956-437e-8d6f-7609066c7a66',
    slug: 'chin-tuck',
    title: 'Chin tuck',
    bodyArea: 'neck',
    instructions:
      'Sit tall and look straight ahead. Glide your chin straight back, as if making a double chin, without tipping your head. Pause, then relax. Stop if you feel dizzy or pain spreads into an arm.',
  },
  {
    id: 'cd81dd36-a9fd-4280-81d8-12ccbc80b2f9',
    slug: 'neck-side-bend',
    title: 'Neck side bend',
    bodyArea: 'neck',
    instructions:
      'Sit tall with your shoulders relaxed. Slowly tilt one ear towards its shoulder until you feel a gentle stretch. Return to the middle and tilt to the other side. Stop if you feel dizzy or an arm tingles.',
  },
  {
    id: '699d6efe-4915-4a69-98c1-9895615fb4b1',
    slug: 'pendulum-swing',
    title: 'Pendulum swing',
    bodyArea: 'shoulder',
    instructions:
      'Lean forward with your good hand on a table. Let the sore arm hang loose and swing it gently forwards and back. Keep the swing small and your shoulder relaxed.',
  },
  {
    id: '3f885175-40f8-4f0d-9bdf-f0c3f6ff580e',
    slug: 'side-arm-raise',
    title: 'Side arm raise',
    bodyArea: 'shoulder',
    instructions:
      'Stand tall with your arms by your sides. Raise them out to the sides, no higher than your shoulders, then lower them slowly. Do not shrug, and stay below any sharp pain.',
  },
  {
    id: '4f06bb92-590d-45f5-b176-0190fbc8573c',
    slug: 'elbow-bend',
    title: 'Elbow bend',
    bodyArea: 'elbow',
    instructions:
      'Stand with your elbow by your side and your palm facing forward. Bend the elbow to bring your hand towards your shoulder, then straighten it slowly. Hold a light weight only if your specialist advised one.',
  },
  {
    id: 'c15be57c-4771-4031-9ad1-e0a270027372',
    slug: 'lying-elbow-extension',
    title: 'Lying elbow extension',
    bodyArea: 'elbow',
    instructions:
      'Lie on your back with your knees bent and one arm pointing at the ceiling. Keeping the upper arm still, bend the elbow to lower your hand towards your ear. Straighten it slowly.',
  },
  {
    id: '16d2b6bb-e4e6-43f7-8dbd-abb18aef7168',
    slug: 'wrist-bend',
    title: 'Wrist bend',
    bodyArea: 'wrist_hand',
    instructions:
      'Rest your forearm on a table, palm down, with your hand over the edge. Slowly lift the hand, then lower it as far as is comfortable. Keep your forearm on the table.',
  },
  {
    id: '7c8ae04e-1739-439a-9754-e6ecc0b1015f',
    slug: 'fist-and-open',
    title: 'Fist and open',
    bodyArea: 'wrist_hand',
    instructions:
      'Rest your elbow on a table with your hand up and your wrist straight. Curl your fingers into a gentle fist, then open them until they are straight. Do not squeeze into pain.',
  },
  {
    id: '5f38d312-b20c-40bf-a257-c54ed6934c2f',
    slug: 'cat-cow',
    title: 'Cat and cow',
    bodyArea: 'upper_back',
    instructions:
      'Kneel with your hands under your shoulders and your knees under your hips. Breathe out, round your back and let your head drop. Breathe in, let your back sink gently and look ahead.',
  },
  {
    id: 'e9273ee3-084b-4403-a041-39f840d33773',
    slug: 'wall-angel',
    title: 'Wall angel',
    bodyArea: 'upper_back',
    instructions:
      'Stand with your back against a wall and your arms in a W shape. Slide your arms up the wall as far as is comfortable. Slide them down, drawing your shoulder blades together. Do not arch your lower back.',
  },
  {
    id: '2d27a115-0cfd-4ea5-ba08-01add0454fbe',
    slug: 'knee-to-chest',
    title: 'Knee to chest',
    bodyArea: 'lower_back',
    instructions:
      'Lie on your back with your knees bent. Bring one knee towards your chest and hold it with your hands until you feel a gentle stretch. Lower the foot slowly, then change legs. Stop if pain spreads down a leg.',
  },
  {
    id: '3f35b7a6-38ad-4d2b-b59f-aeb64cec680b',
    slug: 'bird-dog',
    title: 'Bird dog',
    bodyArea: 'lower_back',
    instructions:
      'Kneel on all fours and tighten your stomach. Reach one arm forward and the opposite leg back until both are level with your body. Keep your back flat. Lower them slowly, then change sides.',
  },
  {
    id: '673af27b-a787-48a0-a6b0-500e6aabb13b',
    slug: 'bridge',
    title: 'Bridge',
    bodyArea: 'hip',
    instructions:
      'Lie on your back with your knees bent and your feet flat. Squeeze your buttocks and lift your hips until your body is straight from shoulders to knees. Lower slowly, without arching your back.',
  },
  {
    id: 'a786bbcb-0aca-4037-bc67-07a5d62ba2b0',
    slug: 'side-leg-raise',
    title: 'Standing side leg raise',
    bodyArea: 'hip',
    instructions:
      'Stand tall and hold the back of a steady chair. Lift the outer leg out to the side with your toes pointing forward, then lower it slowly. Do not lean. Turn round to work the other leg.',
  },
  {
    id: '98ddcb60-edc7-49c6-a712-5c7adc0c0120',
    slug: 'seated-knee-extension',
    title: 'Seated knee extension',
    bodyArea: 'knee',
    instructions:
      'Sit well back on a steady chair. Tighten your thigh and straighten one knee as far as is comfortable. Pause, then lower the foot slowly. Keep your thigh on the seat.',
  },
  {
    id: 'b2aa9cb5-34c2-466b-baa3-238083e23120',
    slug: 'mini-squat',
    title: 'Supported mini squat',
    bodyArea: 'knee',
    instructions:
      'Hold the back of a steady chair, with your feet hip-width apart. Push your hips back and bend your knees a little, keeping them in line with your toes. Keep your heels down, and stand up slowly.',
  },
  {
    id: 'aaf993cb-9f2c-4dbc-b42c-2b87363106a6',
    slug: 'ankle-pump',
    title: 'Ankle pump',
    bodyArea: 'ankle_foot',
    instructions:
      'Sit or lie with your leg straight and a rolled towel under your calf. Pull your toes towards you, then point them away, at a steady pace. Stop and seek medical advice if your calf is hot, swollen or painful.',
  },
  {
    id: '26616d4b-0902-4bf5-aad8-fc256c99b2d6',
    slug: 'heel-raise',
    title: 'Heel raise',
    bodyArea: 'ankle_foot',
    instructions:
      'Stand tall and hold the back of a steady chair. Rise onto the balls of your feet, pause, then lower your heels slowly. Keep your knees straight and do not let your ankles roll outwards.',
  },
] as const satisfies readonly BuiltInExercise[];
