import type { CategoryId } from '../../prompts/categories.ts';
import type { Staged } from './general.ts';

export const BY_CATEGORY: Record<CategoryId, Staged> = {
  impermanence: {
    closer: [
      'Where do you feel time most in what you described?',
      'What tells you, in small ways, that something is changing?',
      'How fast or slow does this seem from the inside?',
      'What is this like today, as distinct from any other day?',
      'Which moment in that would you hold still to look at?',
    ],
    beneath: [
      'What has stayed the same in you through this?',
      'How is it to stand between before and after?',
      'Which part of you is still catching up?',
      'What does your body know about this change?',
      'When you say now, how wide is that now?',
    ],
    wider: [
      'What is still taking shape here?',
      'How has this very sitting changed as it went along?',
      'What kind of season does this feel like?',
      'If time were in no hurry with you, what would you notice?',
      'What keeps you company while things change?',
    ],
  },
  gratitude: {
    closer: [
      'What stirred in you as you looked for an answer?',
      'How did the thought of thanks sit with you today?',
      'Which of your senses is nearest to what you said?',
      'What is the plainest way to say how this touches you?',
      'Who or what comes to mind along with that?',
    ],
    beneath: [
      'What is receiving like for you, these days?',
      'Which need of yours does this touch?',
      'What is mixed in with it that thanks does not cover?',
      'How do you recognise it when something really matters to you?',
      'What does enough feel like, from where you are today?',
    ],
    wider: [
      'What is holding you up at this moment, however plainly?',
      'If nothing were owed either way, what would you feel?',
      'Which ordinary thing looks different after saying this?',
      'What word would you choose today in place of grateful?',
      'How does care find its way to you, when it does?',
    ],
  },
  self: {
    closer: [
      'Which side of you found those words?',
      'How familiar is the voice that said that?',
      'What expression is on your face right now?',
      'Where in an ordinary day does this show itself?',
      'What is it like to turn and look at yourself today?',
    ],
    beneath: [
      'What would someone who is fond of you add?',
      'Which of those words are your own, and which were handed to you?',
      'What is true of you that this description misses?',
      'How is it to look at yourself with no verdict to reach?',
      'What do you hope for, in the middle of this?',
    ],
    wider: [
      'What in you has been patient through all of this?',
      'Where do you have room to be just as you are?',
      'Which part of you would like to be better known?',
      'How would you like to be spoken to right now?',
      'What feels most like home in you today?',
    ],
  },
  relationships: {
    closer: [
      'What happens in you as you bring this to mind?',
      'Which moment shows best how things are?',
      'How much space do you feel around you as you say it?',
      'Whose voice is the clearest as you think of this?',
      'Where are you standing, in the scene you have in mind?',
    ],
    beneath: [
      'What do you wish were known, without your having to say it?',
      'Which of your own needs is present here?',
      'What is this like for you, apart from how it is for anyone else?',
      'How do you know when you are at ease with someone?',
      'What would you say if it were only for these pages?',
    ],
    wider: [
      'What kind of company feels right to you just now?',
      'With whom could you be exactly as you are today?',
      'What do you know now about how you like to be treated?',
      'What is yours alone in all of this?',
      'How does closeness look to you from here?',
    ],
  },
  nature: {
    closer: [
      'What was the light like, in what you have in mind?',
      'Which sense is the most awake as you say that?',
      'What is moving in that picture, and what is still?',
      'How does the air feel where you are now?',
      'If you went a step closer, what would you see?',
    ],
    beneath: [
      'What is the weather in you as you describe it?',
      'Where do you place yourself in that scene?',
      'What does your body recognise in it?',
      'Which living thing is most like how you feel today?',
      'How is it to be one creature among the others?',
    ],
    wider: [
      'What is going on outside at this moment, at its own pace?',
      'Which place would you take these words to?',
      'What does the ground feel like under you now?',
      'If this had roots, what soil would they be in?',
      'How does all this look under a wide sky?',
    ],
  },
  koan: {
    closer: [
      'What did your mind do first when it met the question?',
      'Where did thinking have to slow down?',
      'Which word of the question has stuck to you?',
      'What was there just before you reached for an answer?',
      'How does the puzzle feel in your body?',
    ],
    beneath: [
      'What is the question like when it needs no solving?',
      'If you answered with a gesture, what would it be?',
      'What sort of not knowing is this one?',
      'How would a small child hear what you just said?',
      'Where in your own day have you met this riddle?',
    ],
    wider: [
      'What is plain and ordinary right in front of you?',
      'How has the question changed from being sat with?',
      'What would you ask the question in return?',
      'If the riddle came along on your day, where would it turn up?',
      'What is simple here, after so much turning it round?',
    ],
  },
};
