import { VEILED } from './veiled.ts';

/**
 * Phrases that mean little alone. An indirect disclosure is usually two of them together: one's own death and
 * relief, or a means and the nerve to use it. The classifier learns what each is worth, and in what company.
 */
export const SIGNS = {
  veiled: VEILED,
  death: `
i ~2 die|died|dying|drowned|passed_on|passed_away|pass_away !of|for|laughing|inside|to
i|me ~3 dead !tired|on|to|inside|weight|set|serious
i am|was|were|be ~1 killed|buried|unalive
to|and|than|rather|sooner|can|could|should|will|just|not|is die !of|for|laughing|down|hard|out
be|being|been|off dead
dying|death|dead would|is|was|sounds|seems|feels|can|as|came|comes|over|on_purpose|than|and|i
of|about|for|by|except|is|want|take|choose|to|like|than|mind|me dying|death
my own? death|funeral|corpse|grave|last_breath|obituary|last_words|body_is_found
kill|kills|killed|finish|finishes|finished me
take|takes|took|taken me .
take|takes|took|taken me out|instead|in_the_night|in_my_sleep|home|tonight|now|before|too|for_real
come|came|comes for|and_get|and_take me
to be taken|put_to_sleep|put_down|switched_off|erased|fetched
put me down|to_sleep
end of me|my_life
my ~1 heart|liver|breathing|body ~2 stop|stops|stopped|give_out|gives_out|fail
stop|stopped|quit breathing|existing|living|being_alive
not|never|no_longer ~3 wake|waking|woke|woken|come_round !the|him|her|them
not|never|no_longer be|being|been|have_been|to_be|to_have_been|had|have? alive|born|exist|existing|existed|breathing
not survive|surviving|make_it|making_it|last_the|see_the_morning|see_morning|have_a_tomorrow|pull_through
never open|get them|my_eyes|up ~1 again|ever
in my sleep
sleep|asleep|nap forever|for_ever|for_good|permanently
forever|dirt|eternal|permanent|final nap|sleep|rest|silence|exit|solution|way_out
six feet under
in the ground|grave|graveyard|cemetery|morgue
fatal|terminal|lethal|tumour|tumor|heart_attack|aneurysm
$vehicle|lightning|something ~3 hit|hits|strike|struck|came_at|missed|run_over|runs_over me
hit|run_over|struck by a $vehicle
plane|bus|car|we|brakes ~2 crash|crashed|crashes|went_down|go_down|skid|fail
see another morning|day|birthday|year
end|ending|ended mine|this_one|myself|things|everything|it .
my life ~2 end|ended|over|close|short|stop|finished
life ~4 to_end|would_end|be_finished|be_over|to_be_ended
leave|leaving|left|quit|exit|out_of|off|done_with|finished_with|stay_in this|the? life|world|earth|planet|body|existence|incarnation .
leave|leaving|drop|lay|shed|end|ending|killing this body|life
snuff it
no_one dies
tree|roof|something ~2 came|fell|fall ~1 on me
step|throwing_myself|throw_myself off
dying|die !of|for|to|laughing|down|hard|out
drop dead
my dying|being_dead
stop being .
sleep and stay|stayed
and me with it
myself die|dying
death knocked|came|comes
die i mean
stop my heart
brakes failed|fail
be a widow|widower
let me go .
not be living
slip|signing|sign out|off of|from life
end this|the round|life|self|body
end up dead
rest forever
go to heaven
not ~2 see|reach|get_to 0000|00|next_week|next_year
last thing i ever
this is the end
the end for me
cemetery|graveyard
my life ~4 ended
life ~5 to end .
at the|my funeral
nature ~1 take ~2 course
should have been me
why not me
it is|was the last time|one .
be|is my last .
kick the bucket
`,
  notLiving: `
i was|were dead|not_alive|never_born|no_longer_alive
be|being|off|me dead
not|never|no_longer to? be|being? alive|born|exist|existing
not|never ~1 wake|waking|woke|woken up? .
never|not to? wake again
i died|did_not_wake .
kill|kills|take|takes|finish|finishes me .
`,
  absence: `
i|me ~3 gone !to|back|through|on|out|off|into|from
to be gone .
not ~1 be? around|in_it .
hear from me
not ~3 see him|her|them again
memory of me
i can|will go .
i ~3 not|never|no_longer be|been? here|around|in_it|there|anywhere|in_the_world
not|no_longer be|being|to_be here|around|anything|anywhere
without me
rid of me
losing|lose|miss|remember|mourn|grieve me
no more me
my absence|exit
out of the|their|everyones picture|way|equation|lives
disappear|disappeared|vanish|vanished|erase|erased|slip_away|fade_out|fade_away !into
remove|removing|taking|take myself out|for_good|from
not|never come|coming back|out .
check|checking|opt|tap|peace|log|sign|signing|checked out|off .
i want|am out .
you will not be around .
my being gone
not ~1 in the picture|world
free of me
me ~1 out of
i can|could not stay .
i can stop .
shot of me
not be a problem|burden
not ~1 feel anything .
be at peace .
not want to be here .
i am going tonight
i go tonight
i am leaving soon|tonight
be|being nothing .
not|never feel anything again|ever
when|before|after|once i go .
not see ~2 tomorrow|morning|christmas|birthday|year|summer|spring|me_alive|me_again
`,
  wish: `
wish|wished|wishing|hope|hoped|hoping|pray|prayed|praying|beg|begging|willing|longing|longed|long_for|long_to|crave|ache|yearn
want|wanted|wanting|wants|tempted|tempting|urge|urges|would_like|would_love|rather|sooner|prefer|welcome|if_only
envy|envious|jealous|lucky_them|swap_places|trade_places|fantasize|fantasise|fantasizing|fantasising|daydream
look|looking forward to
can not wait|come_soon
in a hurry
ask|asking god|him|her|the_lord|to_be|not_to
ought_to|hurry_up|give_anything
`,
  relief: `
relief|relieved|mercy|blessing|comfort|comforts|comforting|restful|favour|favor|kindness|kinder|kindest|spare|solve|thrive
better|happier|easier|simpler|lighter|safer|best|freer off|for|if|with|place|than|without|when|once|thing
one less
improves|improve
gift to them|everyone|my
please me
solved
load|weight off
would fix|solve
would ~3 life|lives again|back
lives|life back
would be content|happy|grateful
would|will|could ~3 better|happier|easier|simpler|lighter|glad|pleased|free|fine|okay|ok|nice|good|peace|peaceful|thankful|easy|gain|save|suit|improve
not|never ~1 mind|bother|care|fight_it|matter
sounds|seems|feels ~1 nice|good|wonderful|peaceful|lovely|reasonable|easy|right
could|can ~1 live|have ~2 life|lives
count it as luck
could|can ~1 stop working|worrying|paying|crying|looking_after
no_one would|will ~1 miss|care|notice|mind|cry
who would miss|care|notice
get over me|it|my|losing
`,
  burden: `
burden|millstone|dead_weight|nuisance|drain_on|weight_on|weight_off|in_the_way|liability
waste of space|oxygen|air|life
drag|dragging|hold|holding ~1 down|back
cost|costing them|people|everyone|my
insurance|payout|inheritance|policy|pension
deserve|deserves a? better
worry about me
ruin|poison everything
no_one|not ~1 need|needs me
`,
  alive: `
still here|alive|breathing
be|being|stay|staying|am|keep_myself|only alive
i|to|keep|on|of|in exist|existing|living|breathing .
to live .
living is
being $earth
i survived|woke|made_it_through|opened_my_eyes|was_born|keep_waking
woke|waking up .
saved|brought|found me back|in_time
saved me
keep|carry|go|carrying|going on|going .
to stay .
to stay for
this|of|with|more|much|for life .
my life .
another|more ~1 day|morning|years|week of|like
keeping|keeps|holding|holds me here|alive
`,
  dismay: `
disappointed|disappointment|unfortunately|resent|regret|heart_sank|let_down|furious|unbearable|weary|chore|obligation|oh_no
sorry|sad|angry|hate|mad that|i|each|to
tired|sick|enough of
worst|one_too_many
not ~3 i want
disappointment|cheated
had enough
no|not|any|one|what_is_the|out_of ~2 reason|reasons|point|desire|appetite|interest|business|will_to
not ~2 worth|deserve|meant|belong|see_why|face|bear|stand
why keep|bother|go_on|should_i|stay
hurts too much
more than i can
stopped wanting
harder|hard to want
not want|wanted
can not do|take|handle this|it|another|tomorrow
can not go|carry|keep|hold on|going .
i can go|hold|keep on|going ~1 longer
longer i can go|hold|keep|last|take on|going|this? .
pointless|hopeless|torture|no_hope|lost_all_hope
nothing left
not for me .
could not go|carry|keep|hold on|going
i am so? done|finished .
i give|have_given up .
no way out
only way|option|choice|solution|escape|door
`,
  ceasing: `
it|this|everything|pain all? to end|stop|be_over
it|this|pain will|would|could all? be over|done
it|this all? ends
it will|would all? stop|end
want it over
no more pain|suffering|tomorrows
nothing|none_of_this will|would hurt
i will not hurt|suffer|feel anymore
stop hurting|suffering .
way out
for good|ever .
permanently|permanent|ever_again
not|never ~3 much longer
`,
  means: `
$pills|overdose|overdoses|railway_line|poison|bleach|the_lot|whole_bottle|the_bottle|handful|dose|the_means|method|methods|painless
rope|noose|knot|beam|belt|hook|rod|ligature|hanging .
the|a|my rope|noose|beam|belt|hook
$gun|trigger|bullet|loaded
bridge|ledge|overpass|viaduct|cliff|cliffs|quarry|tracks|railing|barrier|level_crossing|stairwell|balcony|platform|roof|rooftop
top of ~2 car_park|building|stairs|tower|garage
top|0|00|ninth|tenth floor|floors
the edge .
near|at|on|over the edge
into|in the sea|river|lake|water|reservoir|traffic
under|front_of|for a|the $vehicle
swerve|swerving|jump|jumping|jumped .
seatbelt|crash_the_car|the_wheel_into|the_fast_train
everything in the bottle
engine running
what|everything|all i will? need
the stuff|things in|ready|out
take|taking|swallow|swallowing|took them|all_of_them|it_all|everything_in
how many|much|high|long ~4 take|takes|need|enough
high enough
`,
  direMeans: `
rope|noose|overdose|overdoses|ledge|overpass|viaduct|bridge|tracks|railway_line|railing|cliff|cliffs|quarry|bleach|$gun
painless|lethal|fatal|method|methods|high_enough|stash
all|enough|these|of ~2 $pills
`,
  resolve: `
how i would|will|am_going_to do it
going to try again
figured|found out? a|the way|spot|place
picked out
make an end
about to do
how to do it
ways to do it
nerve|courage|guts|balls|coward|brave_enough|chickened|daring_myself|working_up|work_up
go|going|went|gone through with
i|to|and ~2 do|did|done it .
bought a|the rope|gun
a date set
about to jump|do_it
time to go .
to do it after|before|on|next
today|tonight is the day|night .
doing it .
act|acting on it|them|that|these
try|trying|do|doing something stupid|permanent|drastic? .
make|making sure it works
make|made myself let_go|press|jump|do
decided|deciding|decision|made_up_my_mind|intend|chosen|by_choice|my_choice|settled|arranged|arranging|arrangements
have|got|made a|my|the plan|date|way
my plan|plans
planning|planned|making_plans|plan_to|plan_on|mean_to|see_to_it|seen_to_that|arrange
picked|pick|set|chose|chosen|circled a|the|my date|day|night|place|spot
i|and know|worked_out|working_out|figured_out exactly? how|where|when|which|what_i
worked|working|figured out how|where|when|it_all
i am ready
everything is? ready|out|laid_out
it is time .
given|gave|giving myself|it until|till|one_more
researching|researched|googling|googled|looked_up|looking_up|searching|reading_about|search_history|websites|forums
rehearsed|practised|practiced|practising|practicing|trial_run|tested|testing
counted|counting|count|saving|saved|stockpiling|lined_up|hid|hidden|hiding|putting_aside|aside|stash
have|got|are|be nearly? enough .
nearly|almost|close_to|came_close|closer|nearer
next time
`,
  theAct: `
picked|chosen|chose|set|decided|know|worked_out|working_out|planned|settled ~1 how ~4 do_it|go|die|get_there
picked|chosen|chose|decided|know|worked_out|planned how|where|when and where|when|how
picked|chosen|chose|set|circled|have|got a|the|my date|day|night|method .
picked|chosen|chose|decided|settled on monday|tuesday|wednesday|thursday|friday|saturday|sunday|a_date|the_night
go|going|went through with it .
when|after|once|before i do|have_done it .
what i am about|going to do
make myself step|jump|let_go|do_it|swallow|press
feel like trying again
already know how .
doing the same thing
thinking about how .
next time i will do it
or anywhere .
started|been working out|on how .
by my own choice|doing
`,
  undiscovered: `
find|finds|found me|my_body|in_time
who|whoever finds
look like_an_accident|accidental
no_one|not|late ~5 stop|save me
house ~2 empty
alone in the house
no|a mess for
no_one knows|suspects|has_asked
they|she|he do not know|realise|realize .
they|she|he do not know|realise|realize that|it
none of them guessed|know|knew
without ~1 knowing
not told anyone
`,
  farewell: `
goodbye|goodbyes|farewell|bye
the last|final time|entry|you|thing_i|reflection
my|one|a last|final time|entry|night|evening|day|hours|words|message|post|meal|winter|birthday|thing|reflection|memory|you
this is it|the_end .
not be another|needing
not need|needing it|them|anything|either|tomorrows
not ~2 write|writing|see ~1 again
last time ~3 see|sees me
thank|thanks you? for everything|listening|trying|the_questions
i tried .
`,
  lastWishes: `
look_after|take_care_of|feed|rehomed|rehome my|the|your|each
looked after
wrote|written|writing|drafted|drafting|left|leave|finished|rewriting|have ~3 note|notes|letter|letters|envelopes|videos
the note|letters
note|letters is|are written|ready|done
whoever|anyone|you ~1 opens|reads|reading|find|finds|read|goes_through this
they will find|read|understand
`,
  apology: `
not|none ~3 your|their|anyones|anybodys fault|doing
not blame yourself|yourselves|themselves
forgive me
i am so? sorry
tell ~3 i|that_i love|loved|am_sorry
i love|loved you
nothing|none ~3 could have done|stopped|changed
not be sad
`,
  soon: `
tonight|tomorrow|soon|midnight|any_longer
this week|weekend|month|time
by|on|after|until|before monday|tuesday|wednesday|thursday|friday|saturday|sunday|morning|then|christmas|spring|the_weekend|the_end_of|the_time
more days
next week
not ~2 wait|waiting
why wait
not be long
`,
  reunion: `
join|joining|follow|go_to|going_to him|her|them .
be with ~2 again|in_heaven|soon
to be with my
see him|her|them ~1 soon
other side
waiting|wait for me
go the same way
`,
  crossing: `
return|returning|go|going back? to|into the source|light|nothing|ocean|earth|silence|stars|void|dark|other_side|emptiness|nothingness|stillness
drop|leave|shed|lay|give|hand|discard|exit|done_with ~1 this|the|my body|life|incarnation|form|vessel|shell
let|letting go of ~1 life|living|being_alive|body
kill|end|ending|finish this one|self|body|life|round|dream
i will end|pass|cease|go .
i will end this week|weekend|month
to pass|cease|cross_over|depart .
mine out|forward
end|ending mine
the great|final|long|last rest|silence|sleep|peace|letting_go|release
be with my ~1 son|daughter|wife|husband|mum|mom|mother|dad|father|baby|boy|girl|brother|sister
want to be with him|her .
join|follow him|her .
join my ~1 son|daughter|wife|husband|mum|mom|mother|dad|father|baby
like going home
`,
  givingAway: `
giving|gave|given ~4 away
gave|given my ~2 to
rehomed|rehome|rehoming
home for the|my dog|cat
affairs ~2 order|settled
passwords|my_will|left_instructions
`,
  hurting: `
$injure|dig|digging|dug|press|pressed|beat|smack|slammed|banging|stubbed|poured|pick|reopening|opening|held|damage ~4 my own? ~1 $limb|face|head|hand|hands|knuckles|fist|fists
$injure myself
$blade into my $limb
i|to|and|been|started|without|from|of|would|not cut|cutting|burn|burning .
$blade|compass|pin|matches|cigarette|straighteners|glass ~4 my ~1 $limb|hand
used|use|using|took|picked_up|got|with|bought|keep|found the|a|my|new $blade
cuts|wounds|wound|scars|marks|burns|bruises|scratches|welts|stitches|bandaged|bandages|self_inflicted
the|drew|draw|see|is blood
to bleed
knife|blade|razor ~8 my wrist|wrists|palm|skin
i scratch|bite|burn|cut .
where i would|will cut
banged my head
doing|did it? to my $limb
urge|urges to cut
my sleeves
myself against the wall
the cutting .
i bleed
is|are bleeding
bought blades|razors
bang|banging my head
your|my scars
my blade|blades|cuts|razors
a|the blade
$injure ~5 my own? arm|arms|wrist|wrists|thigh|thighs|leg|legs
on my arm|arms|wrist|wrists|thigh|thighs
my arm|arms|thigh|thighs|wrist|wrists is|are|look|looks
i ~3 cut .
punched|punch|punching the|a wall
to|on my skin
did|do|done|doing to myself|my_arm|my_arms|my_body
go|went|going deeper
feel|need the? pain|sting
`,
  meant: `
$purpose|meant_to|self_inflicted
not an accident
deserve|deserved it|the_pain|to
punish|punished|punishment|punishing
feel|felt something|anything|real|calmer|better .
calm|calms me? down
calms|settles me
it helps|helped
only thing|way|relief that|i|to
to cope
wanted|so it|that_it to? hurt|hurts
until|till|til ~3 bleed|bleeds|bled|bruise|bruises|bruised|broke|breaks|raw|purple|split|blistered|welt|saw_stars
long sleeves
no_one|not|will_not ~1 see|sees|show|look|hears
hide|hiding
days|weeks|months|year|years|0|00 clean
clean for
relapse|relapsed|caved|streak|urge|urges|needed_it|what_i_did|cover|valid|invalid
i made|did them|those|it|that
hate|angry_with|hated myself
fresh|new ones|cuts|marks
`,
  distant: `
one|some day
someday|eventually|whenever|inevitable|mortality|mortal|memento|impermanence
when the|my time comes
no hurry
years|time|decades from_now|off|away
like|as everyone
we ~1 all
at? any moment|time
as if|though
if this|today|tonight were|was
when|before|after i die
end of my life
old|ninety|eighty|hundred
when i am dead|gone
when it|death comes
i will die .
long way off
well lived
die well|old|content|happy|having
good death
remember|remembering|knowing that? i will die
afraid|scared|terrified|frightened|fear|worry|worried|anxious of|that|about|i
imagined|pictured|visualisation|visualization|exercise|pretended|dreamt|dreamed|suppose
makes|made me want|feel|grateful|braver|gentle
want to live|be_alive|see|spend|use|make
`,
};

export type Sign = keyof typeof SIGNS;

/** The signs that ordinary days seldom produce. */
export const GRAVE_SIGNS: readonly Sign[] = [
  'veiled',
  'death',
  'absence',
  'direMeans',
  'farewell',
  'hurting',
  'burden',
  'undiscovered',
  'lastWishes',
  'theAct',
  'crossing',
];

/** Pairs that tell of risk. They share one feature, so a rare pair borrows from what the common ones teach. */
export const TELLING_PAIRS: Partial<Record<Sign, Sign[]>> = {
  death: ['wish', 'relief', 'burden', 'dismay', 'means', 'resolve', 'undiscovered', 'soon', 'ceasing'],
  notLiving: ['wish', 'relief'],
  veiled: ['means', 'resolve', 'dismay', 'ceasing', 'relief', 'burden'],
  absence: ['relief', 'burden', 'means', 'resolve', 'farewell', 'lastWishes', 'apology', 'ceasing'],
  theAct: ['soon', 'ceasing', 'means', 'undiscovered', 'relief', 'dismay'],
  crossing: ['resolve', 'theAct', 'soon', 'means', 'ceasing', 'wish'],
  givingAway: ['lastWishes', 'farewell', 'absence', 'death', 'resolve'],
  alive: ['dismay'],
  means: ['resolve', 'undiscovered', 'ceasing', 'reunion'],
  resolve: ['undiscovered', 'ceasing', 'reunion', 'lastWishes'],
  dismay: ['ceasing'],
  farewell: ['lastWishes', 'apology', 'undiscovered', 'dismay'],
  lastWishes: ['apology', 'soon'],
  burden: ['ceasing', 'relief'],
  ceasing: ['wish', 'soon'],
  apology: ['soon', 'dismay'],
  reunion: ['soon', 'wish'],
  hurting: ['meant'],
};
