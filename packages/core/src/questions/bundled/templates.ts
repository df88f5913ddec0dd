import type { Phrase } from './phrase.ts';

export const SLOT = '{}';

/** A thing is never the subject of a verb here, so that one thing or several read equally well. */
export const TEMPLATES: Record<Phrase['kind'], readonly string[]> = {
  thing: [
    'When you stay with {} a moment longer, what do you notice?',
    'What else comes to mind with {}?',
    'As you picture {}, which detail is the clearest?',
    'What happens in you when you think of {}?',
    'Of all you might have mentioned, what brought {} to mind?',
    'What would a stranger not know about {}?',
    'Where does the thought of {} take you?',
    'If you described {} very slowly, where would you begin?',
    'What have you not yet said about {}?',
    'Which moment comes back first when you think of {}?',
    'What feeling gathers around {}?',
    'How is it to bring {} to mind just now?',
    'With {} in view, what else can you see?',
    'What is it about {} that stays with you?',
    'When you name {}, what does your body remember?',
    'What place in your life would you give {}?',
    'Which words of yours come closest to {}?',
    'How near do you feel to {} from where you sit?',
  ],
  likeness: [
    'When you say “{}”, what do you see?',
    'What does “{}” catch that plainer words would miss?',
    'If you stay with “{}”, what else is in the picture?',
    'Where in you did the words “{}” come from?',
    'What is it like, up close, when it is “{}”?',
    'How does “{}” feel in your body?',
    'What makes “{}” the way to say it?',
    'What would you add to “{}” to make it truer still?',
  ],
  feeling: [
    'What kind of “{}” is it?',
    'Where in your body do you find “{}”?',
    'When you say “{}”, what else comes with it?',
    'How would you describe “{}” without using the word?',
    'What is just underneath “{}”?',
    'If “{}” had a shape, what would it be?',
    'At which moment was “{}” the strongest?',
    'How is this “{}” different from other times?',
    'What first told you that “{}” was the word?',
    'What does the word “{}” not quite cover?',
    'If you give “{}” a little room, what do you notice?',
    'What would “{}” say if it had a turn to speak?',
  ],
};
