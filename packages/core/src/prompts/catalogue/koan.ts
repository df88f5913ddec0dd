export const KOAN = [
  'Where does the knot go when the rope is untied?',
  'How much does an unspoken word weigh?',
  'Which side of the door is the doorway on?',
];
