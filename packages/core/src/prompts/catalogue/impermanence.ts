export const IMPERMANENCE = [
  'What has changed in this room since you sat down?',
  'Which of your things has worn to the shape of you?',
  'What did you once know by heart?',
];
