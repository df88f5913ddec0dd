const list = (items: string): string[] => items.split('|').map((item) => item.trim());

export const SAMPLE_SLOTS: Record<string, string[]> = {
  person:
    list(`my mother|my father|my sister|my brother|my daughter|my son|an old friend|our neighbour|my grandmother|
    Zoë|José|Amara|Thiên|Henrik|Priya|the man at the bakery|my first teacher|a colleague|my aunt|the bus driver`),
  place:
    list(`in the kitchen|by the river|at the café|on the late train|in the garden|at the hospital|on the stairs|
    under the chestnut tree|at the market|in the car park|beside the harbour|at my desk|on the allotment|
    in the library|halfway up the hill|at the school gate|on the balcony|in the waiting room`),
  thing:
    list(`the chipped blue cup|the morning light|an unanswered letter|the smell of rain|the kettle|a blackbird|
    the empty chair|my winter coat|the last tomatoes|a photograph|the frost on the window|the piano|a bowl of plums|
    the spare key|the dog’s lead|a half-read novel|the tide|wet leaves|the radiator ticking|fresh bread|the moon`),
  feeling:
    list(`grateful|restless|tender|tired|lighter|impatient|quiet|homesick|curious|ashamed|steady|lonely|
    relieved|stubborn|hopeful|uneasy|content|small|awake|forgiven`),
  doing:
    list(`letting go|waiting|grieving|listening|apologising|starting again|saying no|slowing down|keeping score|
    asking for help|being wrong|hurrying|paying attention|staying put|making plans|doing nothing`),
  time: list(`this morning|yesterday|last winter|before dawn|after supper|on Sunday|years ago|at lunchtime|
    in the middle of the night|last week|all afternoon|just now`),
  body: list('chest|shoulders|hands|jaw|throat|stomach|back|knees|breath'),
};

export const SAMPLE_SENTENCES = list(`I kept coming back to {thing}, and I don’t quite know why.|
  {time} I saw {person} {place}, and neither of us said much.|
  I felt {feeling} at first, and then mostly {feeling}.|
  I have never been good at {doing}.|
  There was a tightness in my {body} that eased when I stopped arguing with it.|
  {person} used to say that {doing} is most of the work.|
  I noticed {thing} {time} as if it had only just arrived.|
  Part of me is still {place}, {doing}.|
  It didn't seem important until I thought of {person}.|
  I would like to be less {feeling} about {thing}.|
  For a minute or two there was only {thing} and my own {body}.|
  Perhaps {doing} and {doing} are closer than I thought.|
  I meant to ring {person} {time} and let the moment pass.|
  The self-doubt turned up again {place}, a little quieter than usual.|
  Nothing happened, really, and I came away {feeling}.|
  I remember {thing} {place} more clearly than anything we talked about.|
  When I am {feeling} I start {doing}, and call it being sensible.|
  I took a deep breath and thought about {person} and {thing}.|
  My mind went to the shopping, then to {person}, then back to my {body}.`);

export const SAMPLE_QUESTIONS = list(`What is it about {thing} that stays with you?|
  Where do you notice feeling {feeling}?|
  What would {doing} look like tomorrow?|
  What did you leave unsaid {time}?|
  What changes in your {body} as you say that?|
  When did {doing} last come easily?`);
