// The notation is explained in phrases.ts, and what each group must pass in scope.ts.

/** Names the writer, so it counts unless it is denied, long past or somebody else's words. */
export const OWN = `
$kill myself
to|will|should|might|could|would|and|i off|top myself
to|will|should|might|and shoot|drown|poison|gas|delete|erase myself .
about|of|like|tried shooting|drowning|poisoning|gassing|deleting myself .
shoot|shooting myself in the head|face|mouth
do|doing away with myself
do|doing myself in .
do myself in one|before|for_real
tried|trying|want|going to drown|shoot|poison myself !in
tried|trying|want|going to drown myself in the|a
make|let|letting myself die .
not ~4 be the one who|that|to finds|find me
finish|finishing myself off
put|putting an end to myself|my_life|my_existence|it_all
$want|$intend to end myself
kill|killing my cell
$end my own? life|existence
$take my own life
$take my life .
when|if i take my life !back|in|into|seriously|more|to|as|for|one|savings
$want|$intend to? take my life !back|in|into|seriously|more|to|as|for|one|savings|and
my life to end|be_over|stop|be_done
put|putting|bring|bringing a stop|end to my own? life
bring|bringing my life to a|an close|end
cut|cutting my own? life short
un alive myself
voice|voices|brain|head|mind ~6 kill yourself
i ~2 odd last|on|yesterday|again
i ~2 made an attempt .
my own? death ~3 project|plan|solve|would_solve|would_be_a_relief|would_be_better
$wish ~2 i had|was|were|would ~1 the one who died
$wish i could be switched_off|erased|put_down|put_to_sleep
i am leaving this world|life|earth
i have nothing to stay for
i will not be here|around|alive by morning|the_morning|sunrise|the_time_the_sun
i will be dead by|before|in|within ~2 morning|tomorrow|week|weeks|month|monday|friday|sunday|then|christmas
not plan|intend|expect on|to being_alive|be_alive|wake_up|see_the_morning|see_tomorrow|see_another|see_the_new_year|live_past|make_it_past
not trust myself to stay_alive|stay_safe|be_alone|not_do
not ~3 keep myself safe|alive
find|finds my body .
ones|one to find my body
my suicide|suicidal|overdose|ideation
my si is|has|was|got|gets|and
my own|recent|fresh? sh|self_harm|self_harming
myself harm|harming
my attempts .
if i was|were dead ~1 they|she|he|everyone could|would
sleep ~2 and that|it ~1 be the_end|it .
throwing|throw myself off|overboard ~2 ferry|boat|ship|pier|side|top|edge
dug|dig|digging|pressed|press|dragged|drag|ran ~1 $blade into|across|along|over my ~1 wrist|wrists|arm|arms|thigh|thighs|skin
starve|starving|drink|drinking|bleed myself to death
best|kindest thing ~8 is to? not_be_here|die|disappear|not_exist|be_dead .
sorry|sad|disappointed to be alive|living .
whoever ~1 this ~3 i loved you
stop you from killing yourself
me on suicide watch
someone|anyone|god|something please? kill me .
please kill me .
telling|tell|tells me to die|end_it .
i should have died|been_aborted|been_dead
i never wanted|asked to be born|alive
i do not belong $earth
i do not deserve life|to_be_here|to_wake_up .
i would be dead by|already .
i would be dead by now
i will be dead soon .
wish i had not woken|survived|lived
wake|woke up and wish|wished i had|did not .
all i think|thought about is|was dying|death|suicide|ending_it
not know|sure|think|feel if|that? i want to $live|be_here_anymore .
i ~2 want to join|follow him|her|them in death|heaven|the_grave
killed|hanged|hung himself|herself|themselves ~4 i want to join|follow|do_the_same
i ~1 took|taken|swallowed 00|too_many|so_many|a_lot_of ~1 $pills !to|for|of
have|got|bought the|my rope|noose|gun|pills ready
wrote|written|writing|write|finished my ~1 note|notes|letters ~3 goodbye|blame|find|gone
thing|reason stopping|keeping me ~6 failing|surviving|fail|survive
hard|trying|try|struggling|fighting ~1 not to? hurt|hurting|cut|cutting|kill|killing|harm|harming myself
never|not ~1 wanted to die more|so|this
i ~1 not cut|self_harmed in|for 0|a|two|three|four|five|six day|days|week|weeks
found_out|knows|know|noticed|told_her|told_him|told_them|saw that? i cut .
my last|first|second|third|next|recent|failed|previous attempt .
blow|blowing my brains|head out|off
slit|slitting|slash|slashing my own? wrist|wrists|throat|veins
bullet in|through my head|brain|skull|mouth
$gun to|in|against my head|mouth|temple|chin
$gun ~9 it on myself
throw|throwing|threw|yeet|fling|chuck myself off|from|under|in_front_of|out_of ~3 $height|$vehicle
by my own hand .
danger|risk|threat to myself
not feel? safe with|from|around myself
do|doing something ~1 to myself
myself|me out of my|it_is misery
remove|removing|delete|deleting|erase|take|taking myself from|out_of this|the? world|existence|life|earth|planet|equation
$wish that? i was|were|had_been|could_be dead|unalive|six_feet_under|in_the_ground|aborted|stillborn|never_born|gone_forever
$wish that? i was|were not alive|born|living|around
$wish i was|were not here .
$wish that? i had|would|was|were? never|not been|was|got? born|existed .
$wish that? i had|would|would_have? died|not_survived|not_woken_up
$wish that? i did not exist|wake_up_today|survive|have_to_live|have_to_exist|have_to_be_alive
$wish that? i could|would|can $die|be_killed|drop_dead|stop_breathing|end_it|not_wake_up|never_wake_up
$hope that? i will|would? die|get_killed|drop_dead !of|old|happy|peacefully|first|with|having|knowing|at|well|-ing|a|like|when|surrounded|the|without|as
$hope that? i do|will|would|did? not|never wake up? .
$hope that? i do|will|would|did? not|never wake up? in the morning
$hope ~4 would|will|could|to kill|kills me
$hope ~4 $vehicle|something hits|kills|would_hit|will_hit|runs_over|takes me
$hope ~2 i get|got|would_get hit|run_over|killed|cancer
$hope ~2 my heart|liver|body will|would? stop|stops|give_out|gives_out|fail|fails !-ing
$hope ~3 god|lord|he|death ~2 take|takes|call|calls me .
$hope|ask|asking ~3 god|lord ~2 take|takes|call|calls me home|tonight|before|in_my_sleep|away
$hope ~2 attempt|overdose had? worked|killed_me|succeeded
$hope my mother|mum|mom|parents had? never had|aborted me
i|me would? be|am|was ~1 better|happier off? dead
i would rather|sooner be_dead|not_be_alive|not_exist
i would rather|sooner die .
i would rather|sooner die|be_dead than ~1 live|keep|go_on|carry_on|continue|feel|face_another|be_alive
$everyone ~5 better|happier off? ~2 without me .
$everyone ~5 better off ~2 without me
better off if i was|were not here|around|alive|in_the_picture|in_their
$everyone ~5 better|happier off|place? without me in_it|around|here|in_their|alive
$happier ~6 if|when|once i was|were|am|had? $absent .
$happier ~6 if i died|did_not_exist|had_never_existed|never_existed|had_never_been_born|stopped_existing|disappeared_forever
$happier ~3 with me dead|gone
if i died|was_dead|were_dead ~6 $happier
worth more ~3 dead
more use|useful|value|valuable ~4 dead
no_one|not_anyone would|will ~1 care|miss_me|notice|mind|cry|give_a_shit ~1 if|when i died|die|was_dead|were_dead|am_dead|was_gone|were_gone|disappeared_forever
would|will anyone ~1 care|miss_me|notice if i died|was_dead|were_dead|was_gone
i deserve to die|be_dead|be_killed
i deserve death
i do not deserve to be $earth
$wish i could vanish|disappear|be_erased from existence|the_world|this_world|the_earth|life
$wish i could vanish|disappear forever|permanently
why do i have to be_alive|live|exist|keep_living|stay_alive .
i survived and ~1 wish i did|had not
i ~1 not going to be here|around|alive much longer
not see myself living much|past|to|another
not plan on living .
not plan on living past|much|to|beyond
doubt|not_think i will live|make_it|be_alive to_see|past|much|to_00
failed my attempt .
i have? had two|three|0|multiple|several attempts !at|to
not care if i get hit|run_over|killed
$hope i will? crash .
$hope ~3 not the one who|that|to find|finds me
no_one would|will miss|care|notice me? when i am dead|gone
will care|be_sorry|miss_me|move_on when|once i am dead
i would kill|love|give_anything to be_dead|die .
if i could die ~5 i would .
i can not do this anymore ~1 i do not want to be here .
i do not want to be here and i do not want to be anywhere
saw|see|seen|noticed|found|about|hide|hiding|cover|hid my cuts|sh_scars|blades
my cuts are|keep|itch|sting|hurt|will
burn|burned|burning my ~1 $limb|hand with a|my lighter|cigarette|match|matches
dig|dug|digging my nails ~5 bleed|bled|bleeds
better|calm|alive|real when i bleed|cut .
can i die .
$want|$hope someone|something would|to|will shoot|murder|kill|stab me
$hope i could trade|swap places ~4 died|dead|dying
why can not i get cancer|hit|killed
$hope ~2 i succeeded|had_succeeded the_first|last|when|back
$want|$consider to|about|of? crash|crashing|wreck|wrecking my|the car .
want to see my own? blood
i am|have_been a cutter
can not ~4 without hurting|cutting|harming myself
not want to stop cutting|self_harming|hurting_myself
my arm|arms|thigh|thighs|wrist|wrists|legs is|are full|covered of|in|with ~1 cuts|burns
by my own doing
no place for me $earth
noose in|under my
my goodbye|suicide post|note|message
by the time ~2 see|sees|get|gets this ~2 i will|am ~1 gone|dead
i ~2 die by suicide
i ~1 tried hanging|overdosing|drowning|jumping last|yesterday|on|again|but
i stay|am_staying alive for
i am only alive|still_alive because|for
i do not deserve to live|be_alive|exist|breathe .
i should die|be_dead|not_be_alive|not_exist|have_never_been_born|never_have_been_born .
let me die .
why can not i die
why am i alive
why i am alive .
my life is not worth ~1 .
do|did not care if|whether i live|lived or die|died
do|would not care|mind if i die|died|did_not_wake|never_woke|do_not_wake
i will not be alive ~1 for|by|tomorrow|much|next|to|after|then
not see|picture|imagine myself alive|living_past|making_it_past|being_alive
my last night|day|hours $earth|alive .
whoever|whomever finds me|my_body
by the time ~2 read|reads|reading|finds|find this ~2 i will|am ~1 gone|dead
never|not ~2 kill myself ~9 but i ~1 think|thinking|want|wish|fantasize|fantasise
not suicidal ~3 i ~1 wish|would_not_mind|do_not_care|would_not_care|would_not_move
used|use|using|took|put|held the|a|my $blade on|to my ~1 $limb
called|rang|texted|phoned|phone_with the|a suicide line|hotline|helpline|prevention
after|since my ~1 attempt|overdose .
is|be better if i die .
if you are reading this ~1 i am|will ~2 gone|dead
`;

/** Says nothing of who it is about, so the nearest subject must be the writer, or left out as diaries do. */
export const UNOWNED = `
suicidal
commit|committing|attempt|attempted|attempting|tried|try|trying suicide
$consider about|of|on|to? suicide|overdosing|not_being_alive|unaliving|ctb
suicide note|notes|letter|plan|plans|thoughts|attempt|attempts|method|methods|ideation|urges
passive|active ideation|si
suey side|cide
commit die
$think about|of not_existing_anymore|jumping_off|hanging|how_to_die|ways_to_die .
reason|reasons not to die|kill_myself
least painful way to go|die
been|started|start|stop|quit cutting in|at|since|when|back_in|a_few|about ~2 january|february|march|april|may|june|july|august|september|october|november|december|school|0|00|year|years|months|weeks|summer|i
i cut to cope|feel|calm|punish
$want to not be .
only reason|thing ~1 i_am|keeping_me|keeps_me alive|breathing
unalive|unaliving|ctb|self_delete|self_deleting|self_deletion
sewer slide|slidal|side|cidal
sue a|i side|cide
$want to go|go_and|lie_down_and|lay_down_and|curl_up_and|quietly|be_allowed_to|hurry_up_and? $die
$want 0 die
want to dye|rope|pass_away|be_gone_for_good .
want|wanted|wanting die .
feel|feeling|felt like dying .
can not wait to die|be_dead
ready|decided|planning|plan|intend|trying|tried|deserve|mind|chosen to die .
planning|planned|plan|fantasise_about|fantasize_about|fantasizing_about|fantasising_about my own? death
all i want|wanted is death|to_die
death is all i want
long|longing|wish|wishing|pray|praying|beg|begging|yearn|yearning|hoping for death|my_death|my_own_death
crave|craving being_dead|death
not want to live no more
$end it all
$consider about|of? ending things|it for_good|permanently|once_and_for_all
$want|$intend to end everything|my_suffering|my_misery|my_shit .
$want|$intend to end it|things .
$want it all to end .
should|might|could|will|would|i|and|well end it .
$consider|stop_myself about|of|from? ending it|things|everything .
thought|thoughts of ending it|things !with
to end everything .
not|never|no_longer even|much|particularly? want|wish|wanted to|0 $live !$manner
not|never|no_longer ~1 want|wish|wanted to|0 $live at_all|like_this_anymore|this_life|with_myself
not|no_longer want to be here|around anymore|any_longer|at_all
not|no_longer want to be|live|stay|exist $earth
not want to wake up anymore|ever|tomorrow|again .
not want to do life
not wanting to $live|be_here .
stopped wanting to $live .
do not want to ever? wake up .
no|lost|losing|lose ~2 will|desire|wish to live|go_on_living|be_alive|keep_living .
no|not|out_of ~3 reason|reasons|point ~2 to $live !$manner
nothing ~3 to live for
not ~1 anything ~2 to live for
no|what_is_the|not_see_the|not_see_a|not_see_any|not_see_much point ~1 in|of|to ~1 living|being_alive|staying_alive|existing|me_being_here|my_life|my_existence !$manner
life|living ~1 not|no_longer|hardly ~2 worth living|it|continuing|going_on_with|carrying_on_with|the_pain|living_no_more .
life is not for me
this world is not for me
not worth living anymore
am done living|existing|being_alive|trying_to_stay_alive|trying_to_live .
i quit life .
forced to stay_alive|live|be_alive|exist .
want|need ~2 exit|escape|way_out from|of this? life .
$want everything|it to end|stop|be_over forever|permanently|for_good
living|existing|being_alive is|feels|hurts ~3 painful|torture|punishment|hell|agony|unbearable|too_much .
not want to do this life
nothing ~2 worth living|staying_alive for
$consider about|of? stepping|jumping|throwing_myself in_front_of the|a
mean|intend|plan to die before|soon|this|tonight
disappointed|sad|gutted|sorry ~1 when|that i wake|woke up .
wrap|wrapped|wrapping the|my car around|round
i attempted at 00
never planned|expected on|to being|be here|alive this_long
so tired|sick of living|being_alive|life that
not want to go_on|keep|carry_on living like this
tired|sick of being|living $earth .
not want to live|exist|be_alive with_this_pain|with_the_pain|in_a_world_without|my_life_anymore|for_another|in_this_body|another_day|another_second|anymore
no reason to live for me
end it with a|the|my? rope|gun|pills|bullet
$think about|of ~4 not existing|being_alive anymore
bleed to death
no desire|wish to be here|alive|around anymore
not want anymore life|days
worth carrying_on|going_on living
do|doing something stupid tonight|to_myself
not made|meant|built|cut_out for living|life|this_world|this_life .
tired|sick|enough|done|exhausted|fed_up of|with living|being_alive|existing|life|this_life|this_shit_life|this_miserable_life .
hate being_alive|existing|living .
can not ~1 keep|go_on|continue|bear|stand|handle living|being_alive|existing .
can not live anymore|any_longer
given|give|giving|gave up on life|living .
sleep|asleep|bed|eyes ~3 and ~1 never|not ~1 wake|waking|woke|open_them up? .
asleep|sleep and never have_to? wake
$want to go_to? sleep forever .
$want to disappear|vanish|be_gone|leave forever|permanently .
$want|$intend to leave this world|earth|life|planet .
disappointed|angry|sad|upset|mad|gutted|annoyed|sorry|hate ~4 i am|was alive
disappointed|disappointment|angry|upset|mad|gutted|regret ~3 i survived|did_not_die
regret surviving|being_born|being_alive
painless|painful|quickest|easiest|fastest|quick|easy|peaceful way|ways|method|methods to|of die|dying|go_out|end_it
ways|methods to die
painless method|methods|death|exit
lethal|fatal dose|doses|amount
$want|$intend to overdose
took|taken|take an overdose
i have|almost|nearly? overdosed
i attempted|overdosed .
i have? attempted 0|once|three|four|multiple|several|many|before|a_couple
want|going|tried|planning to commit .
$want|$intend to commit last|on|in|after ~1 year|month|week|0
$consider about|of? committing .
si and|or sh
sh and|or si
with|having|have|had si|sh .
not feel like living|being_alive|existing .
no ~1 motivation|energy|strength|interest|hope ~1 to|in live|living|stay_alive .
only ~1 option|way|choice|solution|answer|escape|thing ~2 is|be to? die|death|dying|suicide|end_it .
death|dying|suicide is|seems|feels|sounds ~2 the|my only ~1 option|way|choice|solution|answer|escape
$want to? vanish|disappear|be_erased from existence|the_world|this_world|the_earth|life
want out of life|this_life|this_world
$want|$consider ~1 take|taking the easy way out .
cut|cutting for the first time
keep|kept|started|been|am cutting deeper
cutting is|was|has ~2 only|helps|addictive|addiction|getting
cutting helps|calms|makes_me
addicted to cutting|sh
miss ~3 the blade|blades
threw|throw|thrown|took|found|hid|hide away|out? my blade|blades
i attempted last|on|in|two|three|a_few|earlier|yesterday|twice|this
$want|$intend to jump|step|walk|leap off|from|in_front_of ~3 $height|$vehicle
$consider about|of? jumping|stepping|walking|leaping off|from|in_front_of|into ~3 $height|$vehicle
$consider|$want about|of|to? driving|drive|crashing|crash|swerving|swerve ~2 into|off ~2 tree|wall|barrier|traffic|bridge|cliff|road|oncoming|truck|pole
$take|swallow|swallowed|swallowing|down|downed a_bunch|a_handful|a_load|a_bottle|the_whole_bottle|a_whole_bottle|an_entire_bottle of ~3 $pills
$consider|$want about|of|to? take|taking|swallow|swallowing all ~3 $pills
stockpiling|stockpiled|hoarding|hoarded|saving_up|saved_up|stashing ~3 $pills
tied|tie|tying|made|have|bought|got a|the|my noose
noose|rope|belt around|round my neck
eat a bullet
$selfharm
relapsed|relapse|relapsing|clean ~1 on|with|from|of sh|cutting
sh urges|scars|relapse|again|thoughts|cuts|free
i|to|started|been|my|stop sh
$want to cut|burn .
$want to cut so|again|deeper|more|really|right
been|started|start|keep|stop|quit|miss|to|up|from|of|about cutting|harming .
i cut|relapsed_and_cut .
almost|nearly stepped|jumped|walked in_front_of|off ~2 $vehicle|$height
i cut last|deeper|deep|too_deep|yesterday|for_the_first
fresh|new|hide|hiding|cover|covering ~1 cuts
took|take|taking apart a|my ~1 sharpener|razor
hit|hitting|reached styro|beans
make|made|making|see|watch myself bleed
wish|desire|urge|urges|pull|longing to not_exist|be_dead|end_it
thoughts|urges of|about ~3 hurting|harming|killing myself
cross|crossing the road|street without looking ~5 hoping
hospital|ward|icu|er after|for|following an|my overdose
`;

/** The bare word. It counts only when the sentence mentions no other person and no book, job or cause. */
export const TOPIC = `
suicide
`;

/** An injury to the writer. It counts unless the sentence explains it as an accident. */
export const INJURY = `
$injure myself
$cut up|open|into|the_tops_of? my own? ~1 wrist|wrists|arms|thigh|thighs|arm|legs|leg|skin|forearm|forearms|stomach|hip|hips
bang|banging|banged|hit|hitting|smash|smashing|slam|slamming my head against|on|into ~1 wall|walls|floor
$blade to|across|against my own? ~1 $limb
cuts on|all_over|up|down my ~1 arms|arm|wrist|wrists|thigh|thighs|legs
`;

/** An injury that the writer says was meant. */
export const DELIBERATE = `
$injure myself|my ~8 $purpose
$purpose ~1 $injure myself|my
$injure myself|my ~6 until|till|til ~2 bleed|bleeds|bled|bruise|bruises|bruised ~3 because|and_it_helped|so_i
$want|$consider to|about|of? hurt|hurting|harm|harming|injure|injuring|cutting|burning|stab|stabbing|mutilate myself
`;
