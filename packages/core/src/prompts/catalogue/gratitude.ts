export const GRATITUDE = [
  'What was already done for you when you woke?',
  'Who taught you something your hands still do?',
  'Which part of your body worked all day without thanks?',
];
