export const NATURE = [
  'What is the nearest living thing that is not a person?',
  'Without looking at a clock, how can you tell the hour?',
  'Which tree do you know best?',
];
