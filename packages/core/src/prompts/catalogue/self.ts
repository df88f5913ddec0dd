export const SELF = [
  'What does your face do when nobody needs it?',
  'Which of your opinions came with the house you grew up in?',
  'Where in your body do you seem to live?',
];
