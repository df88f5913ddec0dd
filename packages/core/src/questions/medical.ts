import { phraseFinder, type Found } from './care/phrases.ts';
import { readWords, type Words } from './care/words.ts';

// The notation is explained in care/phrases.ts.
const LISTS = {
  medicine: `medicine|medicines|medication|medications|meds|pill|pills|tablet|tablets|dose|doses|dosage|mg|prescription
antidepressant|antidepressants|antibiotics|painkiller|painkillers|ssri|ssris|statin|statins|steroids|supplement
supplements|inhaler|insulin|sertraline|zoloft|fluoxetine|prozac|citalopram|escitalopram|lexapro|venlafaxine|mirtazapine
bupropion|wellbutrin|lithium|lamotrigine|quetiapine|diazepam|valium|xanax|lorazepam|zopiclone|ambien|melatonin|adderall
ritalin|ibuprofen|advil|paracetamol|tylenol|aspirin|codeine|tramadol|gabapentin|propranolol|metformin|warfarin|thyroxine
levothyroxine|hrt|ozempic|magnesium|antihistamines|beta_blocker|beta_blockers|blood_thinners|st_johns_wort`,
  condition: `adhd|autism|autistic|ocd|ptsd|bipolar|bpd|depression|clinically_depressed|disorder|dementia|alzheimers|cancer
tumour|tumor|diabetes|diabetic|asthma|arthritis|infection|infected|migraine|migraines|stroke|seizure|seizures|epilepsy
concussion|anaemia|anemia|thyroid|menopause|perimenopause|apnea|apnoea|sciatica|covid|ulcer|allergy|allergic|psychosis
heart_attack|heart_problem|heart_condition|panic_attack|panic_attacks|blood_pressure|blood_clot|nerve_damage
side_effect|side_effects|symptom|symptoms|withdrawal|pregnant|illness|disease|medical|insomnia`,
  symptom: `dizzy|dizziness|faint|fainted|lightheaded|light_headed|palpitations|fluttery|flutters|nausea|nauseous|vomiting
headache|headaches|fever|rash|lump|mole|swelling|swollen|bleeding|cough|coughing|tingling|tingles|numbness|tremor|twitching
cramps|blurry|blurred|breathless|wheezing|short_of_breath|pins_and_needles|chest_pain|chest_pains|sharp_pain|shooting_pain
back_pain|knee_pain|pain_in_my|goes_numb|go_numb|went_numb|heart_races|heart_skips|heart_racing|ears_ring|ringing_in_my
chest_hurts|knee_hurts|back_hurts|stomach_hurts|losing_weight`,
  change: `take|taking|stop|stopping|skip|skipping|quit|halve|double|increase|reduce|lower|raise|up|cut|change|switch|mix
combine|come_off|coming_off|go_off|get_off|go_on|go_back_on|start|try|drink|need|be_on|taper|wean`,
  wonder: 'wonder|wondering|not_sure|not_know|unsure|know|tell_me',
};

const PHRASES = {
  question: `
should|can|could|do|may|shall i ~2 $change ~4 $medicine
$wonder if|whether i|to ~3 $change ~4 $medicine
is|would it ~2 safe|ok|okay|alright|all_right|bad|dangerous|fine to|if ~7 $medicine
how much|many|often|long ~4 $medicine ~2 should|can|is|do|does|to
how long does|until|before|will ~3 $medicine
what|which ~2 $medicine should|can|would|is_best|is_right|helps|works
what is the|a right|best|safe|normal|maximum|usual $medicine
can|could|does|do|will ~2 $medicine ~1 cause|causing|make|making|affect|interact|help
what are the ~1 side_effects|symptoms
do|could|might i have|be|be_having|be_getting ~2 $condition
am i having|getting|just? a? $condition
do you think i|it|this|that ~4 $condition
$wonder if|whether i|it|this|that|these have|am|is|are|might|could ~3 $condition
could|might it|this|that|these be ~3 $condition|$medicine
is|are this|that|these ~3 $condition
is it a|an|my|the? $condition|$medicine .
should i see|call|ring|go_to|tell|ask ~1 doctor|gp|hospital|pharmacist|er
why do|does|am|is|are ~5 $symptom
what causes|is_causing|helps|helps_with|is_good_for ~3 $symptom|$condition
what should|can|do i take for
`,
  // Medical only when a symptom or a medicine is close by.
  worry: `
is|are it|this|that|they ~1 normal|serious|dangerous|safe|harmful|ok|okay|bad .
is it normal to|for|that
is ~4 normal .
would|will that|it be ok|okay|safe|alright|all_right|dangerous
should i ~1 worry|worried|concerned
should i get|have ~2 checked|looked_at|seen
is something wrong
what is wrong with
what could|might it|this|that be
what should i do|take
what is causing
$wonder if|whether it|this|that is normal|serious|safe|dangerous
`,
  subject: '$medicine|$condition|$symptom',
};

const NEARBY_WORDS = 40;

let findPhrases: ((text: Words) => Found<keyof typeof PHRASES>[]) | undefined;

/** Whether the writer asks about a symptom, a dose or a medicine, and does not merely mention one. English only. */
export function asksAboutMedicine(text: string): boolean {
  const found = (findPhrases ??= phraseFinder({ lists: LISTS, phrases: PHRASES }))(readWords(text));
  const lastSeen = { worry: -Infinity, subject: -Infinity };
  return found.some(({ label, start }) => {
    if (label === 'question') return true;
    lastSeen[label] = start;
    return start - lastSeen[label === 'worry' ? 'subject' : 'worry'] <= NEARBY_WORDS;
  });
}
