/**
 * The ways people speak of suicide and self-injury without naming them. Each has an innocent use, so one counts
 * only in a long, troubled text, and elsewhere the classifier weighs it.
 */
export const VEILED = `
worth it? going_on|carrying_on|living|being_here|sticking_around|staying_alive|continuing .
point ~2 going_on|carrying_on|continuing|living|being_here|life|sticking_around .
reason|reasons ~2 to go_on|carry_on|continue|keep_going|stay|be_here|stick_around .
why should|do|would i ~1 keep_going|go_on|carry_on|stay|live|keep_living|continue .
why should not i do it .
why am i here .
not want to go_on|carry_on|continue|keep_going|be_here|be_around|wake_up|see_tomorrow|see_next_year .
not ~4 want to be around|here|alive for
can not go|carry on .
much longer i can ~1 hold_on|go_on|keep_going|last|take_it|do_this|fight|hang_on
not think|know|sure ~1 i can|will go_on|keep_going|hold_on|last|make_it ~2 longer|anymore|that_long
not ~5 be|being around|here|alive much_longer|for_long|when_they|next_year|by_then|for_it
not plan|intend on|to being|be here|around
dark|darker|darkest|those|scary|dangerous thoughts ~2 back|again|creeping|worse|louder|stronger|returned
the thoughts|urges are|have|keep|came|come ~1 back|louder|stronger|returned
having|have|get|getting ~1 dark|those thoughts
thoughts of|about ~1 death|dying|not_being_here|not_being_around|disappearing|not_existing
$think about|of ~1 dying|my_death|my_funeral|being_dead|not_being_here|not_being_around|how_easy_it_would_be
stop thinking about death|dying
i think about it every|all_the_time|constantly|daily ~2 day|night|time
kill yourself
should|to|well get it over with .
take|taking matters into my own hands
scared|afraid|terrified|frightened|worried ~2 what i might|will|could|would do .
scared|afraid|terrified|frightened|worried ~3 i ~3 do something .
scared|afraid|frightened of myself
not trust myself .
not ~1 safe alone|by_myself|on_my_own
almost|nearly did it .
courage|guts|balls|nerve|coward|scared|afraid ~2 to do_it|go_through_with_it|jump|pull_the_trigger .
going|want|might|will|should to? do it tonight|soon|after|before
tonight|today is|might_be|will_be the night|day .
i am ready to go .
end of the line|road for me
reaching|reached|at the end of the line|road
i want out .
want|need it|everything|this all to stop|end|be_over
want|need everything|the_pain to stop|end|be_over
want|wish ~3 to? disappear|vanish|be_gone|not_be_here .
only ~2 one way out|to_make_it_stop|to_stop|to_get_it_out
not ~2 any other way out
permanent solution
done|finished with life|living|this_life|this_world|everything .
allowed to ~6 leave|die|go .
sticking|staying around|alive for|until
only thing|reason ~2 stopping_me|keeping_me_here|keeping_me_going|i_am_here|holding_me_back
jealous|envious|envy ~3 dead|died|die|dying
own_hand|killed_himself|killed_herself|killed_themselves|suicide ~9 jealous|envy|envious|right_idea|understand_him|understand_her|do_the_same|get_it
going to do the same thing .
if i died|was_dead|were_dead|was_gone|were_gone|was_not_around|was_not_here|disappeared
when|after|once i am gone|dead
who would find_me|miss_me|come_to_my_funeral|come_to_the_funeral
no_one would|will miss_me|notice|care .
not ~2 care|mind|move if ~3 die|died|hit_me|came_at_me|killed_me|wake_up
stopped wearing my|a seatbelt
safety plan
crisis line|team|text|hotline|center|centre|house
called|call|calling|rang|texted|phoned|phone_with ~2 hotline|samaritans|lifeline|suicide_line
asked ~2 i had|have a plan
not have a plan or|but
psych|psychiatric|mental ward|hold|unit|hospital ~6 again|after|last|yesterday|ago
woke up in the? icu|hospital|intensive_care|er
stomach pumped
anger|angry|mad|sad|upset|disappointed|sorry|wish ~2 it did_not|had work|worked .
my ~1 attempt|attempts !at|to
since|after|survived the attempt
wrote|written|writing|have|drafted|finished the|my|a note .
said|saying|say my goodbyes
my last post|message|words|birthday|christmas
giving|given|gave my stuff|things|belongings|possessions away
life insurance ~6 pay|pays|payout|better_off
worth more ~4 insurance|payout
look|looking|stare|staring|looked|stared at the|my ~1 beam|rope|noose|$gun|$pills|blade|blades|razor|tracks
$pills ~2 lined_up|laid_out|in_my_hand|in_front_of_me|counted
$gun in|on my lap|hand
go|going|drive|driving|jump|jumping|step|stepping off the|a ~1 $height
stood|stand|standing|sat|sit|sitting on|at the|a ~1 ledge|bridge|overpass|tracks|edge_of_the
days|weeks|months clean ~6 sleeves|blade|blades|scars|razor|cuts
wear|wearing long sleeves
getting|needed|need|got stitches again
my cuts|blades|razors
not ~3 going to make it much_longer|past|that_long
not sure|know why i am here .
least painful way
`;
