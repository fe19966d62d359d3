// Written by scripts/build-exercise-catalogue.ts. Do not edit.
// Built on the Free Exercise DB (github.com/yuhonas/free-exercise-db, Unlicense), which credits
// Ollie Jennings' wrkout/exercises.json. Metrics and everyday names are model-labelled.

/** The table opens with this many everyday exercises, the most usual first. */
export const COMMON_COUNT = 126;

/** One exercise a line: id|name|metric|muscle group|equipment|other names. */
export const EXERCISE_TABLE: string = `walking|Walking|distance|conditioning||Walk;Brisk Walk;Outdoor Walk
bench-press|Bench Press|weight_reps|chest|barbell|Barbell Bench Press;Flat Barbell Bench Press;Barbell Bench Press - Medium Grip
squat|Squat|weight_reps|legs|barbell|Back Squat;Barbell Back Squat;Barbell Squat
deadlift|Deadlift|weight_reps|back|barbell|Conventional Deadlift;Barbell Deadlift
push-up|Push-Up|reps|chest|bodyweight|Press-Up;Pushups
plank|Plank|duration|core|bodyweight|Front Plank;Forearm Plank
bodyweight-squat|Bodyweight Squat|reps|legs|bodyweight|Air Squat
goblet-squat|Goblet Squat|weight_reps|legs|kettlebell|Dumbbell Goblet Squat
leg-press|Leg Press|weight_reps|legs|machine|Seated Leg Press
lat-pulldown|Lat Pulldown|weight_reps|back|cable|Wide-Grip Lat Pulldown
seated-cable-row|Seated Cable Row|weight_reps|back|cable|Seated Row;Seated Cable Rows
overhead-press|Overhead Press|weight_reps|shoulders|barbell|Military Press;OHP;Strict Press;Standing Military Press
dumbbell-shoulder-press|Dumbbell Shoulder Press|weight_reps|shoulders|dumbbell|Dumbbell Overhead Press
dumbbell-bench-press|Dumbbell Bench Press|weight_reps|chest|dumbbell|Flat Dumbbell Bench Press;Dumbbell Chest Press
dumbbell-row|Dumbbell Row|weight_reps|back|dumbbell|Single-Arm Dumbbell Row;Bent Over One Arm Row;One-Arm Dumbbell Row
biceps-curl|Biceps Curl|weight_reps|arms|dumbbell|Dumbbell Curl;Dumbbell Bicep Curl
romanian-deadlift|Romanian Deadlift|weight_reps|legs|barbell|RDL
glute-bridge|Glute Bridge|reps|legs|bodyweight|Hip Bridge;Butt Lift (Bridge)
lunge|Lunge|weight_reps|legs|bodyweight|Forward Lunge
running|Running|distance|conditioning||Run;Jog;Jogging;Outdoor Run
cycling|Cycling|distance|conditioning||Bike Ride;Biking;Bicycling
swimming|Swimming|distance|conditioning||Swim;Lengths;Laps
yoga|Yoga|duration|mobility||
pilates|Pilates|duration|core||
sit-to-stand|Sit to Stand|reps|legs|chair|Chair Stand;Chair Rise
wall-push-up|Wall Push-Up|reps|chest|bodyweight|Wall Press-Up
band-row|Band Row|reps|back|band|Seated Band Row
treadmill-walk|Treadmill Walk|distance|conditioning|machine|Walking, Treadmill
treadmill-run|Treadmill Run|distance|conditioning|machine|Treadmill;Running, Treadmill
exercise-bike|Exercise Bike|distance|conditioning|machine|Stationary Bike;Indoor Cycling;Spinning;Bicycling, Stationary
rowing-machine|Rowing Machine|distance|conditioning|machine|Rower;Rowing;Erg;Rowing, Stationary
elliptical|Elliptical Trainer|duration|conditioning|machine|Elliptical;Cross Trainer
chest-press|Chest Press|weight_reps|chest|machine|Machine Chest Press;Machine Bench Press
leg-extension|Leg Extension|weight_reps|legs|machine|Knee Extension;Leg Extensions
seated-leg-curl|Seated Leg Curl|weight_reps|legs|machine|Leg Curl;Hamstring Curl
lying-leg-curl|Lying Leg Curl|weight_reps|legs|machine|Lying Leg Curls
barbell-row|Barbell Row|weight_reps|back|barbell|Bent Over Row;Bent Over Barbell Row
pull-up|Pull-Up|reps|back|bodyweight|Pullups
chin-up|Chin-Up|reps|back|bodyweight|
assisted-pull-up|Assisted Pull-Up|assisted|back|machine|
assisted-chin-up|Assisted Chin-Up|assisted|back|machine|
assisted-dip|Assisted Dip|assisted|arms|machine|Assisted Triceps Dip;Assisted Chest Dip
dip|Dip|reps|arms|bodyweight|Triceps Dip;Dips - Triceps Version
incline-bench-press|Incline Bench Press|weight_reps|chest|barbell|Incline Barbell Bench Press;Barbell Incline Bench Press - Medium Grip
incline-dumbbell-press|Incline Dumbbell Press|weight_reps|chest|dumbbell|Incline Dumbbell Bench Press
dumbbell-fly|Dumbbell Fly|weight_reps|chest|dumbbell|Chest Fly;Dumbbell Flyes
pec-deck|Pec Deck|weight_reps|chest|machine|Machine Chest Fly;Butterfly
cable-crossover|Cable Crossover|weight_reps|chest|cable|Cable Fly
lateral-raise|Lateral Raise|weight_reps|shoulders|dumbbell|Side Raise;Side Lateral Raise
front-raise|Front Raise|weight_reps|shoulders|dumbbell|Front Dumbbell Raise
reverse-fly|Reverse Fly|weight_reps|shoulders|dumbbell|Rear Delt Fly;Reverse Flyes
machine-shoulder-press|Machine Shoulder Press|weight_reps|shoulders|machine|Machine Shoulder (Military) Press
arnold-press|Arnold Press|weight_reps|shoulders|dumbbell|Arnold Dumbbell Press
face-pull|Face Pull|weight_reps|shoulders|cable|
dumbbell-shrug|Dumbbell Shrug|weight_reps|back|dumbbell|Shrug
hammer-curl|Hammer Curl|weight_reps|arms|dumbbell|Hammer Curls
barbell-curl|Barbell Curl|weight_reps|arms|barbell|Barbell Biceps Curl
cable-curl|Cable Curl|weight_reps|arms|cable|Cable Biceps Curl;Standing Biceps Cable Curl
triceps-pushdown|Triceps Pushdown|weight_reps|arms|cable|Triceps Pressdown
triceps-extension|Triceps Extension|weight_reps|arms|dumbbell|Overhead Triceps Extension;Standing Dumbbell Triceps Extension
skull-crusher|Skull Crusher|weight_reps|arms|ez bar|Skullcrusher;EZ-Bar Skullcrusher
front-squat|Front Squat|weight_reps|legs|barbell|Front Barbell Squat
hip-thrust|Hip Thrust|weight_reps|legs|barbell|Barbell Hip Thrust
dumbbell-romanian-deadlift|Dumbbell Romanian Deadlift|weight_reps|legs|dumbbell|Dumbbell RDL
dumbbell-lunge|Dumbbell Lunge|weight_reps|legs|dumbbell|Dumbbell Lunges
walking-lunge|Walking Lunge|weight_reps|legs|bodyweight|Bodyweight Walking Lunge
reverse-lunge|Reverse Lunge|weight_reps|legs|dumbbell|Dumbbell Rear Lunge
bulgarian-split-squat|Bulgarian Split Squat|weight_reps|legs|dumbbell|Split Squat with Dumbbells
step-up|Step-Up|weight_reps|legs|dumbbell|Dumbbell Step Ups
calf-raise|Calf Raise|weight_reps|legs|bodyweight|Heel Raise
standing-calf-raise|Standing Calf Raise|weight_reps|legs|machine|Standing Calf Raises
hip-abduction|Hip Abduction|weight_reps|legs|machine|Hip Abductor;Thigh Abductor
hip-adduction|Hip Adduction|weight_reps|legs|machine|Hip Adductor;Thigh Adductor
kettlebell-swing|Kettlebell Swing|weight_reps|legs|kettlebell|
back-extension|Back Extension|weight_reps|back||Hyperextension;Hyperextensions (Back Extensions)
farmers-carry|Farmer's Carry|duration|conditioning|dumbbell|Farmer's Walk
wall-sit|Wall Sit|duration|legs|bodyweight|
side-plank|Side Plank|duration|core|bodyweight|Side Bridge
crunch|Crunch|reps|core|bodyweight|Crunches
sit-up|Sit-Up|reps|core|bodyweight|
bicycle-crunch|Bicycle Crunch|reps|core|bodyweight|Air Bike
dead-bug|Dead Bug|reps|core|bodyweight|
bird-dog|Bird Dog|reps|core|bodyweight|
russian-twist|Russian Twist|reps|core|bodyweight|
lying-leg-raise|Lying Leg Raise|reps|core|bodyweight|Flat Bench Lying Leg Raise
knee-push-up|Knee Push-Up|reps|chest|bodyweight|Kneeling Push-Up
incline-push-up|Incline Push-Up|reps|chest|bodyweight|
burpee|Burpee|reps|conditioning|bodyweight|
jumping-jack|Jumping Jack|reps|conditioning|bodyweight|
mountain-climber|Mountain Climber|reps|conditioning|bodyweight|Mountain Climbers
jump-rope|Jump Rope|duration|conditioning||Skipping;Rope Jumping
stair-climber|Stair Climber|duration|conditioning|machine|Stair Machine;Stairmaster
stair-climbing|Stair Climbing|duration|conditioning||Stairs
hiking|Hiking|distance|conditioning||Hike
nordic-walking|Nordic Walking|distance|conditioning||Pole Walking
wheelchair-push|Wheelchair Push|distance|conditioning||Wheeling
arm-bike|Arm Bike|duration|conditioning|machine|Arm Ergometer;Hand Cycle
water-aerobics|Water Aerobics|duration|conditioning||Aqua Aerobics;Aquafit
water-walking|Water Walking|duration|conditioning||Pool Walking
dancing|Dancing|duration|conditioning||Dance
aerobics|Aerobics|duration|conditioning||Exercise Class
marching|Marching on the Spot|duration|conditioning|bodyweight|Marching in Place
tai-chi|Tai Chi|duration|mobility||
stretching|Stretching|duration|mobility||
cat-cow|Cat-Cow|reps|mobility|bodyweight|
single-leg-stand|Single-Leg Stand|duration|mobility|bodyweight|Single-Leg Balance
heel-to-toe-walk|Heel-to-Toe Walk|duration|mobility|bodyweight|Tandem Walk
dead-hang|Dead Hang|duration|back|bodyweight|
clamshell|Clamshell|reps|legs|bodyweight|Clam
straight-leg-raise|Straight Leg Raise|reps|legs|bodyweight|
chair-yoga|Chair Yoga|duration|mobility|chair|Seated Yoga
chair-march|Chair March|duration|conditioning|chair|Seated March
chair-leg-extension|Chair Leg Extension|reps|legs|chair|Seated Knee Extension
chair-heel-raise|Chair Heel Raise|reps|legs|chair|Seated Heel Raise
chair-arm-raise|Chair Arm Raise|reps|shoulders|chair|Seated Arm Raise
chair-twist|Chair Twist|reps|core|chair|Seated Twist
chair-dip|Chair Dip|reps|arms|chair|
band-chest-press|Band Chest Press|reps|chest|band|Bench Press - With Bands
band-shoulder-press|Band Shoulder Press|reps|shoulders|band|Shoulder Press - With Bands
band-pull-apart|Band Pull-Apart|reps|shoulders|band|Band Pull Apart
band-lateral-raise|Band Lateral Raise|reps|shoulders|band|Lateral Raise - With Bands
band-pulldown|Band Pulldown|reps|back|band|Band Lat Pulldown
band-biceps-curl|Band Biceps Curl|reps|arms|band|
band-triceps-extension|Band Triceps Extension|reps|arms|band|
band-squat|Band Squat|reps|legs|band|Squats - With Bands
band-side-step|Band Side Step|reps|legs|band|Lateral Band Walk
3-4-sit-up|3/4 Sit-Up|reps|core|bodyweight|
90-90-hamstring|90/90 Hamstring|duration|mobility|bodyweight|
ab-crunch-machine|Ab Crunch Machine|weight_reps|core|machine|
ab-roller|Ab Roller|reps|core||
adductor|Adductor|duration|mobility|foam roll|
adductor-groin|Adductor/Groin|duration|mobility||
advanced-kettlebell-windmill|Advanced Kettlebell Windmill|weight_reps|core|kettlebell|
all-fours-quad-stretch|All Fours Quad Stretch|duration|mobility|bodyweight|
alternate-hammer-curl|Alternate Hammer Curl|weight_reps|arms|dumbbell|
alternate-heel-touchers|Alternate Heel Touchers|reps|core|bodyweight|
alternate-incline-dumbbell-curl|Alternate Incline Dumbbell Curl|weight_reps|arms|dumbbell|
alternate-leg-diagonal-bound|Alternate Leg Diagonal Bound|reps|conditioning||
alternating-cable-shoulder-press|Alternating Cable Shoulder Press|weight_reps|shoulders|cable|
alternating-deltoid-raise|Alternating Deltoid Raise|weight_reps|shoulders|dumbbell|
alternating-floor-press|Alternating Floor Press|weight_reps|chest|kettlebell|
alternating-hang-clean|Alternating Hang Clean|weight_reps|legs|kettlebell|
alternating-kettlebell-press|Alternating Kettlebell Press|weight_reps|shoulders|kettlebell|
alternating-kettlebell-row|Alternating Kettlebell Row|weight_reps|back|kettlebell|
alternating-renegade-row|Alternating Renegade Row|weight_reps|back|kettlebell|
ankle-circles|Ankle Circles|reps|mobility||
ankle-on-the-knee|Ankle On The Knee|duration|mobility||
anterior-tibialis-smr|Anterior Tibialis-SMR|duration|mobility||
anti-gravity-press|Anti-Gravity Press|weight_reps|shoulders|barbell|
arm-circles|Arm Circles|reps|mobility||
around-the-worlds|Around The Worlds|weight_reps|chest|dumbbell|
atlas-stone-trainer|Atlas Stone Trainer|weight_reps|conditioning||
atlas-stones|Atlas Stones|weight_reps|conditioning||
axle-deadlift|Axle Deadlift|weight_reps|conditioning||
back-flyes-with-bands|Back Flyes - With Bands|reps|shoulders|band|
backward-drag|Backward Drag|distance|conditioning||
backward-medicine-ball-throw|Backward Medicine Ball Throw|reps|conditioning|medicine ball|
balance-board|Balance Board|duration|legs||
ball-leg-curl|Ball Leg Curl|reps|legs|exercise ball|
band-assisted-pull-up|Band Assisted Pull-Up|reps|back||
band-good-morning|Band Good Morning|reps|legs|band|
band-good-morning-pull-through|Band Good Morning (Pull Through)|reps|legs|band|
band-hip-adductions|Band Hip Adductions|reps|legs|band|
band-skull-crusher|Band Skull Crusher|reps|arms|band|
barbell-ab-rollout|Barbell Ab Rollout|reps|core|barbell|
barbell-ab-rollout-on-knees|Barbell Ab Rollout - On Knees|reps|core|barbell|
barbell-curls-lying-against-an-incline|Barbell Curls Lying Against An Incline|weight_reps|arms|barbell|
barbell-full-squat|Barbell Full Squat|weight_reps|legs|barbell|
barbell-glute-bridge|Barbell Glute Bridge|weight_reps|legs|barbell|
barbell-guillotine-bench-press|Barbell Guillotine Bench Press|weight_reps|chest|barbell|
barbell-hack-squat|Barbell Hack Squat|weight_reps|legs|barbell|
barbell-incline-shoulder-raise|Barbell Incline Shoulder Raise|weight_reps|shoulders|barbell|
barbell-lunge|Barbell Lunge|weight_reps|legs|barbell|
barbell-rear-delt-row|Barbell Rear Delt Row|weight_reps|shoulders|barbell|
barbell-rollout-from-bench|Barbell Rollout from Bench|reps|core|barbell|
barbell-seated-calf-raise|Barbell Seated Calf Raise|weight_reps|legs|barbell|
barbell-shoulder-press|Barbell Shoulder Press|weight_reps|shoulders|barbell|
barbell-shrug|Barbell Shrug|weight_reps|back|barbell|
barbell-shrug-behind-the-back|Barbell Shrug Behind The Back|weight_reps|back|barbell|
barbell-side-bend|Barbell Side Bend|weight_reps|core|barbell|
barbell-side-split-squat|Barbell Side Split Squat|weight_reps|legs|barbell|
barbell-squat-to-a-bench|Barbell Squat To A Bench|weight_reps|legs|barbell|
barbell-step-ups|Barbell Step Ups|weight_reps|legs|barbell|
barbell-walking-lunge|Barbell Walking Lunge|weight_reps|legs|barbell|
battling-ropes|Battling Ropes|duration|shoulders||
bear-crawl-sled-drags|Bear Crawl Sled Drags|distance|conditioning||
behind-head-chest-stretch|Behind Head Chest Stretch|duration|mobility||
bench-dips|Bench Dips|reps|arms|bodyweight|
bench-jump|Bench Jump|reps|conditioning|bodyweight|
bench-press-powerlifting|Bench Press - Powerlifting|weight_reps|arms|barbell|
bench-press-with-chains|Bench Press with Chains|weight_reps|arms|barbell|
bench-sprint|Bench Sprint|duration|conditioning||
bent-arm-barbell-pullover|Bent-Arm Barbell Pullover|weight_reps|back|barbell|
bent-arm-dumbbell-pullover|Bent-Arm Dumbbell Pullover|weight_reps|chest|dumbbell|
bent-knee-hip-raise|Bent-Knee Hip Raise|reps|core|bodyweight|
bent-over-dumbbell-rear-delt-raise-with-head-on-bench|Bent Over Dumbbell Rear Delt Raise With Head On Bench|weight_reps|shoulders|dumbbell|
bent-over-low-pulley-side-lateral|Bent Over Low-Pulley Side Lateral|weight_reps|shoulders|cable|
bent-over-one-arm-long-bar-row|Bent Over One-Arm Long Bar Row|weight_reps|back|landmine|
bent-over-two-arm-long-bar-row|Bent Over Two-Arm Long Bar Row|weight_reps|back|landmine|
bent-over-two-dumbbell-row|Bent Over Two-Dumbbell Row|weight_reps|back|dumbbell|
bent-over-two-dumbbell-row-with-palms-in|Bent Over Two-Dumbbell Row With Palms In|weight_reps|back|dumbbell|
bent-press|Bent Press|weight_reps|core|kettlebell|
board-press|Board Press|weight_reps|arms|barbell|
body-up|Body-Up|reps|arms|bodyweight|
body-tricep-press|Body Tricep Press|reps|arms|bodyweight|
bodyweight-flyes|Bodyweight Flyes|reps|chest|ez bar|
bodyweight-mid-row|Bodyweight Mid Row|reps|back||
bosu-ball-cable-crunch-with-side-bends|Bosu Ball Cable Crunch With Side Bends|weight_reps|core|cable|
bottoms-up-clean-from-the-hang-position|Bottoms-Up Clean From The Hang Position|weight_reps|arms|kettlebell|
bottoms-up|Bottoms Up|reps|core|bodyweight|
box-jump-multiple-response|Box Jump (Multiple Response)|reps|conditioning||
box-skip|Box Skip|reps|conditioning||
box-squat|Box Squat|weight_reps|legs|barbell|
box-squat-with-bands|Box Squat with Bands|weight_reps|legs|barbell|
box-squat-with-chains|Box Squat with Chains|weight_reps|legs|barbell|
brachialis-smr|Brachialis-SMR|duration|mobility|foam roll|
bradford-rocky-presses|Bradford/Rocky Presses|weight_reps|shoulders|barbell|
butt-ups|Butt-Ups|reps|core|bodyweight|
cable-chest-press|Cable Chest Press|weight_reps|chest|cable|
cable-crunch|Cable Crunch|weight_reps|core|cable|
cable-deadlifts|Cable Deadlifts|weight_reps|legs|cable|
cable-hammer-curls-rope-attachment|Cable Hammer Curls - Rope Attachment|weight_reps|arms|cable|
cable-hip-adduction|Cable Hip Adduction|weight_reps|legs|cable|
cable-incline-pushdown|Cable Incline Pushdown|weight_reps|back|cable|
cable-incline-triceps-extension|Cable Incline Triceps Extension|weight_reps|arms|cable|
cable-internal-rotation|Cable Internal Rotation|weight_reps|shoulders|cable|
cable-iron-cross|Cable Iron Cross|weight_reps|chest|cable|
cable-judo-flip|Cable Judo Flip|weight_reps|core|cable|
cable-lying-triceps-extension|Cable Lying Triceps Extension|weight_reps|arms|cable|
cable-one-arm-tricep-extension|Cable One Arm Tricep Extension|weight_reps|arms|cable|
cable-preacher-curl|Cable Preacher Curl|weight_reps|arms|cable|
cable-rear-delt-fly|Cable Rear Delt Fly|weight_reps|shoulders|cable|
cable-reverse-crunch|Cable Reverse Crunch|weight_reps|core|cable|
cable-rope-overhead-triceps-extension|Cable Rope Overhead Triceps Extension|weight_reps|arms|cable|
cable-rope-rear-delt-rows|Cable Rope Rear-Delt Rows|weight_reps|shoulders|cable|
cable-russian-twists|Cable Russian Twists|weight_reps|core|cable|
cable-seated-crunch|Cable Seated Crunch|weight_reps|core|cable|
cable-seated-lateral-raise|Cable Seated Lateral Raise|weight_reps|shoulders|cable|
cable-shoulder-press|Cable Shoulder Press|weight_reps|shoulders|cable|
cable-shrugs|Cable Shrugs|weight_reps|back|cable|
cable-wrist-curl|Cable Wrist Curl|weight_reps|arms|cable|
calf-machine-shoulder-shrug|Calf-Machine Shoulder Shrug|weight_reps|back|machine|
calf-press|Calf Press|weight_reps|legs|machine|
calf-press-on-the-leg-press-machine|Calf Press On The Leg Press Machine|weight_reps|legs|machine|
calf-raise-on-a-dumbbell|Calf Raise On A Dumbbell|weight_reps|legs|dumbbell|
calf-raises-with-bands|Calf Raises - With Bands|reps|legs|band|
calf-stretch-elbows-against-wall|Calf Stretch Elbows Against Wall|duration|mobility||
calf-stretch-hands-against-wall|Calf Stretch Hands Against Wall|duration|mobility||
calves-smr|Calves-SMR|duration|mobility|foam roll|
car-deadlift|Car Deadlift|weight_reps|conditioning||
car-drivers|Car Drivers|weight_reps|shoulders||
carioca-quick-step|Carioca Quick Step|duration|conditioning||
cat-stretch|Cat Stretch|duration|mobility||
catch-and-overhead-throw|Catch and Overhead Throw|reps|conditioning|medicine ball|
chain-handle-extension|Chain Handle Extension|weight_reps|arms||
chain-press|Chain Press|weight_reps|chest||
chair-leg-extended-stretch|Chair Leg Extended Stretch|duration|mobility||
chair-lower-back-stretch|Chair Lower Back Stretch|duration|mobility||
chair-squat|Chair Squat|weight_reps|legs|machine|
chair-upper-body-stretch|Chair Upper Body Stretch|duration|mobility||
chest-and-front-of-shoulder-stretch|Chest And Front Of Shoulder Stretch|duration|mobility||
chest-push-from-3-point-stance|Chest Push from 3 point stance|reps|conditioning|medicine ball|
chest-push-multiple-response|Chest Push (multiple response)|reps|conditioning|medicine ball|
chest-push-single-response|Chest Push (single response)|reps|conditioning|medicine ball|
chest-push-with-run-release|Chest Push with Run Release|reps|conditioning|medicine ball|
chest-stretch-on-stability-ball|Chest Stretch on Stability Ball|duration|mobility|exercise ball|
childs-pose|Child's Pose|duration|mobility||
chin-to-chest-stretch|Chin To Chest Stretch|duration|mobility||
circus-bell|Circus Bell|weight_reps|conditioning||
clean|Clean|weight_reps|legs|barbell|
clean-deadlift|Clean Deadlift|weight_reps|legs|barbell|
clean-pull|Clean Pull|weight_reps|legs|barbell|
clean-shrug|Clean Shrug|weight_reps|back|barbell|
clean-and-jerk|Clean and Jerk|weight_reps|shoulders|barbell|
clean-and-press|Clean and Press|weight_reps|shoulders|barbell|
clean-from-blocks|Clean from Blocks|weight_reps|legs|barbell|
clock-push-up|Clock Push-Up|reps|chest|bodyweight|
close-grip-barbell-bench-press|Close-Grip Barbell Bench Press|weight_reps|arms|barbell|
close-grip-dumbbell-press|Close-Grip Dumbbell Press|weight_reps|arms|dumbbell|
close-grip-ez-bar-curl-with-band|Close-Grip EZ-Bar Curl with Band|weight_reps|arms|ez bar|
close-grip-ez-bar-press|Close-Grip EZ-Bar Press|weight_reps|arms|ez bar|
close-grip-ez-bar-curl|Close-Grip EZ Bar Curl|weight_reps|arms|ez bar|
close-grip-front-lat-pulldown|Close-Grip Front Lat Pulldown|weight_reps|back|cable|
close-grip-push-up-off-of-a-dumbbell|Close-Grip Push-Up off of a Dumbbell|reps|arms|bodyweight|
close-grip-standing-barbell-curl|Close-Grip Standing Barbell Curl|weight_reps|arms|barbell|
cocoons|Cocoons|reps|core|bodyweight|
conans-wheel|Conan's Wheel|duration|conditioning||
concentration-curls|Concentration Curls|weight_reps|arms|dumbbell|
cross-body-crunch|Cross-Body Crunch|reps|core|bodyweight|
cross-body-hammer-curl|Cross Body Hammer Curl|weight_reps|arms|dumbbell|
cross-over-with-bands|Cross Over - With Bands|reps|chest|band|
crossover-reverse-lunge|Crossover Reverse Lunge|reps|mobility||
crucifix|Crucifix|duration|conditioning||
crunch-hands-overhead|Crunch - Hands Overhead|reps|core|bodyweight|
crunch-legs-on-exercise-ball|Crunch - Legs On Exercise Ball|reps|core|bodyweight|
cuban-press|Cuban Press|weight_reps|shoulders|dumbbell|
dancers-stretch|Dancer's Stretch|duration|mobility||
deadlift-with-bands|Deadlift with Bands|weight_reps|back|barbell|
deadlift-with-chains|Deadlift with Chains|weight_reps|back|barbell|
decline-barbell-bench-press|Decline Barbell Bench Press|weight_reps|chest|barbell|
decline-close-grip-bench-to-skull-crusher|Decline Close-Grip Bench To Skull Crusher|weight_reps|arms|barbell|
decline-crunch|Decline Crunch|reps|core|bodyweight|
decline-dumbbell-bench-press|Decline Dumbbell Bench Press|weight_reps|chest|dumbbell|
decline-dumbbell-flyes|Decline Dumbbell Flyes|weight_reps|chest|dumbbell|
decline-dumbbell-triceps-extension|Decline Dumbbell Triceps Extension|weight_reps|arms|dumbbell|
decline-ez-bar-triceps-extension|Decline EZ Bar Triceps Extension|weight_reps|arms|ez bar|
decline-oblique-crunch|Decline Oblique Crunch|reps|core|bodyweight|
decline-push-up|Decline Push-Up|reps|chest||
decline-reverse-crunch|Decline Reverse Crunch|reps|core|bodyweight|
decline-smith-press|Decline Smith Press|weight_reps|chest|machine|
deficit-deadlift|Deficit Deadlift|weight_reps|back|barbell|
depth-jump-leap|Depth Jump Leap|reps|conditioning||
dip-machine|Dip Machine|weight_reps|arms|machine|
dips-chest-version|Dips - Chest Version|reps|chest||
donkey-calf-raises|Donkey Calf Raises|weight_reps|legs||
double-kettlebell-alternating-hang-clean|Double Kettlebell Alternating Hang Clean|weight_reps|legs|kettlebell|
double-kettlebell-jerk|Double Kettlebell Jerk|weight_reps|shoulders|kettlebell|
double-kettlebell-push-press|Double Kettlebell Push Press|weight_reps|shoulders|kettlebell|
double-kettlebell-snatch|Double Kettlebell Snatch|weight_reps|shoulders|kettlebell|
double-kettlebell-windmill|Double Kettlebell Windmill|weight_reps|core|kettlebell|
double-leg-butt-kick|Double Leg Butt Kick|reps|conditioning|bodyweight|
downward-facing-balance|Downward Facing Balance|duration|legs|exercise ball|
drag-curl|Drag Curl|weight_reps|arms|barbell|
drop-push|Drop Push|reps|conditioning||
dumbbell-alternate-bicep-curl|Dumbbell Alternate Bicep Curl|weight_reps|arms|dumbbell|
dumbbell-bench-press-with-neutral-grip|Dumbbell Bench Press with Neutral Grip|weight_reps|chest|dumbbell|
dumbbell-clean|Dumbbell Clean|weight_reps|legs|dumbbell|
dumbbell-floor-press|Dumbbell Floor Press|weight_reps|arms|dumbbell|
dumbbell-incline-row|Dumbbell Incline Row|weight_reps|back|dumbbell|
dumbbell-incline-shoulder-raise|Dumbbell Incline Shoulder Raise|weight_reps|shoulders|dumbbell|
dumbbell-lying-one-arm-rear-lateral-raise|Dumbbell Lying One-Arm Rear Lateral Raise|weight_reps|shoulders|dumbbell|
dumbbell-lying-pronation|Dumbbell Lying Pronation|weight_reps|arms|dumbbell|
dumbbell-lying-rear-lateral-raise|Dumbbell Lying Rear Lateral Raise|weight_reps|shoulders|dumbbell|
dumbbell-lying-supination|Dumbbell Lying Supination|weight_reps|arms|dumbbell|
dumbbell-one-arm-shoulder-press|Dumbbell One-Arm Shoulder Press|weight_reps|shoulders|dumbbell|
dumbbell-one-arm-triceps-extension|Dumbbell One-Arm Triceps Extension|weight_reps|arms|dumbbell|
dumbbell-one-arm-upright-row|Dumbbell One-Arm Upright Row|weight_reps|shoulders|dumbbell|
dumbbell-prone-incline-curl|Dumbbell Prone Incline Curl|weight_reps|arms|dumbbell|
dumbbell-raise|Dumbbell Raise|weight_reps|shoulders|dumbbell|
dumbbell-scaption|Dumbbell Scaption|weight_reps|shoulders|dumbbell|
dumbbell-seated-box-jump|Dumbbell Seated Box Jump|weight_reps|conditioning|dumbbell|
dumbbell-seated-one-leg-calf-raise|Dumbbell Seated One-Leg Calf Raise|weight_reps|legs|dumbbell|
dumbbell-side-bend|Dumbbell Side Bend|weight_reps|core|dumbbell|
dumbbell-squat|Dumbbell Squat|weight_reps|legs|dumbbell|
dumbbell-squat-to-a-bench|Dumbbell Squat To A Bench|weight_reps|legs|dumbbell|
dumbbell-tricep-extension-pronated-grip|Dumbbell Tricep Extension -Pronated Grip|weight_reps|arms|dumbbell|
dynamic-back-stretch|Dynamic Back Stretch|reps|mobility||
dynamic-chest-stretch|Dynamic Chest Stretch|reps|mobility||
ez-bar-curl|EZ-Bar Curl|weight_reps|arms|ez bar|
elbow-circles|Elbow Circles|reps|mobility||
elbow-to-knee|Elbow to Knee|reps|core|bodyweight|
elbows-back|Elbows Back|duration|mobility||
elevated-back-lunge|Elevated Back Lunge|weight_reps|legs|barbell|
elevated-cable-rows|Elevated Cable Rows|weight_reps|back|cable|
exercise-ball-crunch|Exercise Ball Crunch|reps|core|exercise ball|
exercise-ball-pull-in|Exercise Ball Pull-In|reps|core|exercise ball|
extended-range-one-arm-kettlebell-floor-press|Extended Range One-Arm Kettlebell Floor Press|weight_reps|chest|kettlebell|
external-rotation|External Rotation|weight_reps|shoulders|dumbbell|
external-rotation-with-band|External Rotation with Band|reps|shoulders|band|
external-rotation-with-cable|External Rotation with Cable|weight_reps|shoulders|cable|
fast-skipping|Fast Skipping|duration|conditioning|bodyweight|
finger-curls|Finger Curls|weight_reps|arms|barbell|
flat-bench-cable-flyes|Flat Bench Cable Flyes|weight_reps|chest|cable|
flat-bench-leg-pull-in|Flat Bench Leg Pull-In|reps|core|bodyweight|
flexor-incline-dumbbell-curls|Flexor Incline Dumbbell Curls|weight_reps|arms|dumbbell|
floor-glute-ham-raise|Floor Glute-Ham Raise|reps|legs||
floor-press|Floor Press|weight_reps|arms|barbell|
floor-press-with-chains|Floor Press with Chains|weight_reps|arms|barbell|
flutter-kicks|Flutter Kicks|reps|legs|bodyweight|
foot-smr|Foot-SMR|duration|mobility||
forward-drag-with-press|Forward Drag with Press|distance|conditioning||
frankenstein-squat|Frankenstein Squat|weight_reps|legs|barbell|
freehand-jump-squat|Freehand Jump Squat|reps|legs|bodyweight|
frog-hops|Frog Hops|reps|mobility||
frog-sit-ups|Frog Sit-Ups|reps|core|bodyweight|
front-barbell-squat-to-a-bench|Front Barbell Squat To A Bench|weight_reps|legs|barbell|
front-box-jump|Front Box Jump|reps|conditioning||
front-cable-raise|Front Cable Raise|weight_reps|shoulders|cable|
front-cone-hops-or-hurdle-hops|Front Cone Hops (or hurdle hops)|reps|conditioning||
front-incline-dumbbell-raise|Front Incline Dumbbell Raise|weight_reps|shoulders|dumbbell|
front-leg-raises|Front Leg Raises|reps|mobility|bodyweight|
front-plate-raise|Front Plate Raise|weight_reps|shoulders||
front-raise-and-pullover|Front Raise And Pullover|weight_reps|chest|barbell|
front-squat-clean-grip|Front Squat (Clean Grip)|weight_reps|legs|barbell|
front-squats-with-two-kettlebells|Front Squats With Two Kettlebells|weight_reps|legs|kettlebell|
front-two-dumbbell-raise|Front Two-Dumbbell Raise|weight_reps|shoulders|dumbbell|
full-range-of-motion-lat-pulldown|Full Range-Of-Motion Lat Pulldown|weight_reps|back|cable|
gironda-sternum-chins|Gironda Sternum Chins|reps|back||
glute-ham-raise|Glute Ham Raise|reps|legs|machine|
glute-kickback|Glute Kickback|reps|legs|bodyweight|
good-morning|Good Morning|weight_reps|legs|barbell|
good-morning-off-pins|Good Morning off Pins|weight_reps|legs|barbell|
gorilla-chin-crunch|Gorilla Chin/Crunch|reps|core|bodyweight|
groin-and-back-stretch|Groin and Back Stretch|duration|mobility||
groiners|Groiners|reps|mobility|bodyweight|
hack-squat|Hack Squat|weight_reps|legs|machine|
hammer-grip-incline-db-bench-press|Hammer Grip Incline DB Bench Press|weight_reps|chest|dumbbell|
hamstring-smr|Hamstring-SMR|duration|mobility|foam roll|
hamstring-stretch|Hamstring Stretch|duration|mobility||
handstand-push-ups|Handstand Push-Ups|reps|shoulders|bodyweight|
hang-clean|Hang Clean|weight_reps|legs|barbell|
hang-clean-below-the-knees|Hang Clean - Below the Knees|weight_reps|legs|barbell|
hang-snatch|Hang Snatch|weight_reps|legs|barbell|
hang-snatch-below-knees|Hang Snatch - Below Knees|weight_reps|legs|barbell|
hanging-bar-good-morning|Hanging Bar Good Morning|weight_reps|legs|barbell|
hanging-leg-raise|Hanging Leg Raise|reps|core|bodyweight|
hanging-pike|Hanging Pike|reps|core|bodyweight|
heaving-snatch-balance|Heaving Snatch Balance|weight_reps|legs|barbell|
heavy-bag-thrust|Heavy Bag Thrust|reps|conditioning||
high-cable-curls|High Cable Curls|weight_reps|arms|cable|
hip-circles-prone|Hip Circles (prone)|reps|mobility|bodyweight|
hip-extension-with-bands|Hip Extension with Bands|reps|legs|band|
hip-flexion-with-band|Hip Flexion with Band|reps|legs|band|
hip-lift-with-band|Hip Lift with Band|reps|legs|band|
hug-a-ball|Hug A Ball|duration|mobility|exercise ball|
hug-knees-to-chest|Hug Knees To Chest|duration|mobility||
hurdle-hops|Hurdle Hops|reps|conditioning||
hyperextensions-with-no-hyperextension-bench|Hyperextensions With No Hyperextension Bench|reps|back|bodyweight|
it-band-and-glute-stretch|IT Band and Glute Stretch|duration|mobility||
iliotibial-tract-smr|Iliotibial Tract-SMR|duration|mobility|foam roll|
inchworm|Inchworm|reps|mobility|bodyweight|
incline-barbell-triceps-extension|Incline Barbell Triceps Extension|weight_reps|arms|barbell|
incline-bench-pull|Incline Bench Pull|weight_reps|back|barbell|
incline-cable-chest-press|Incline Cable Chest Press|weight_reps|chest|cable|
incline-cable-flye|Incline Cable Flye|weight_reps|chest|cable|
incline-dumbbell-bench-with-palms-facing-in|Incline Dumbbell Bench With Palms Facing In|weight_reps|chest|dumbbell|
incline-dumbbell-curl|Incline Dumbbell Curl|weight_reps|arms|dumbbell|
incline-dumbbell-flyes|Incline Dumbbell Flyes|weight_reps|chest|dumbbell|
incline-dumbbell-flyes-with-a-twist|Incline Dumbbell Flyes - With A Twist|weight_reps|chest|dumbbell|
incline-hammer-curls|Incline Hammer Curls|weight_reps|arms|dumbbell|
incline-inner-biceps-curl|Incline Inner Biceps Curl|weight_reps|arms|dumbbell|
incline-push-up-close-grip|Incline Push-Up Close-Grip|reps|arms|bodyweight|
incline-push-up-depth-jump|Incline Push-Up Depth Jump|reps|conditioning||
incline-push-up-medium|Incline Push-Up Medium|reps|chest|bodyweight|
incline-push-up-reverse-grip|Incline Push-Up Reverse Grip|reps|chest|bodyweight|
incline-push-up-wide|Incline Push-Up Wide|reps|chest|bodyweight|
intermediate-groin-stretch|Intermediate Groin Stretch|duration|mobility||
intermediate-hip-flexor-and-quad-stretch|Intermediate Hip Flexor and Quad Stretch|duration|mobility||
internal-rotation-with-band|Internal Rotation with Band|reps|shoulders|band|
inverted-row|Inverted Row|reps|back||
inverted-row-with-straps|Inverted Row with Straps|reps|back||
iron-cross|Iron Cross|weight_reps|shoulders|dumbbell|
iron-crosses-stretch|Iron Crosses (stretch)|duration|mobility||
isometric-chest-squeezes|Isometric Chest Squeezes|duration|conditioning|bodyweight|
isometric-neck-exercise-front-and-back|Isometric Neck Exercise - Front And Back|duration|shoulders|bodyweight|
isometric-neck-exercise-sides|Isometric Neck Exercise - Sides|duration|shoulders|bodyweight|
isometric-wipers|Isometric Wipers|reps|chest|bodyweight|
jm-press|JM Press|weight_reps|arms|barbell|
jackknife-sit-up|Jackknife Sit-Up|reps|core|bodyweight|
janda-sit-up|Janda Sit-Up|reps|core|bodyweight|
jefferson-squats|Jefferson Squats|weight_reps|legs|barbell|
jerk-balance|Jerk Balance|weight_reps|shoulders|barbell|
jerk-dip-squat|Jerk Dip Squat|weight_reps|legs|barbell|
jogging-treadmill|Jogging, Treadmill|distance|conditioning|machine|
keg-load|Keg Load|weight_reps|conditioning||
kettlebell-arnold-press|Kettlebell Arnold Press|weight_reps|shoulders|kettlebell|
kettlebell-dead-clean|Kettlebell Dead Clean|weight_reps|legs|kettlebell|
kettlebell-figure-8|Kettlebell Figure 8|weight_reps|core|kettlebell|
kettlebell-hang-clean|Kettlebell Hang Clean|weight_reps|legs|kettlebell|
kettlebell-one-legged-deadlift|Kettlebell One-Legged Deadlift|weight_reps|legs|kettlebell|
kettlebell-pass-between-the-legs|Kettlebell Pass Between The Legs|weight_reps|core|kettlebell|
kettlebell-pirate-ships|Kettlebell Pirate Ships|weight_reps|shoulders|kettlebell|
kettlebell-pistol-squat|Kettlebell Pistol Squat|weight_reps|legs|kettlebell|
kettlebell-seated-press|Kettlebell Seated Press|weight_reps|shoulders|kettlebell|
kettlebell-seesaw-press|Kettlebell Seesaw Press|weight_reps|shoulders|kettlebell|
kettlebell-sumo-high-pull|Kettlebell Sumo High Pull|weight_reps|back|kettlebell|
kettlebell-thruster|Kettlebell Thruster|weight_reps|shoulders|kettlebell|
kettlebell-turkish-get-up-lunge-style|Kettlebell Turkish Get-Up (Lunge style)|weight_reps|shoulders|kettlebell|
kettlebell-turkish-get-up-squat-style|Kettlebell Turkish Get-Up (Squat style)|weight_reps|shoulders|kettlebell|
kettlebell-windmill|Kettlebell Windmill|weight_reps|core|kettlebell|
kipping-muscle-up|Kipping Muscle Up|reps|back||
knee-across-the-body|Knee Across The Body|duration|mobility||
knee-circles|Knee Circles|reps|mobility|bodyweight|
knee-hip-raise-on-parallel-bars|Knee/Hip Raise On Parallel Bars|reps|core||
knee-tuck-jump|Knee Tuck Jump|reps|conditioning|bodyweight|
kneeling-arm-drill|Kneeling Arm Drill|duration|conditioning||
kneeling-cable-crunch-with-alternating-oblique-twists|Kneeling Cable Crunch With Alternating Oblique Twists|weight_reps|core|cable|
kneeling-cable-triceps-extension|Kneeling Cable Triceps Extension|weight_reps|arms|cable|
kneeling-forearm-stretch|Kneeling Forearm Stretch|duration|mobility||
kneeling-high-pulley-row|Kneeling High Pulley Row|weight_reps|back|cable|
kneeling-hip-flexor|Kneeling Hip Flexor|duration|mobility||
kneeling-jump-squat|Kneeling Jump Squat|weight_reps|legs|barbell|
kneeling-single-arm-high-pulley-row|Kneeling Single-Arm High Pulley Row|weight_reps|back|cable|
kneeling-squat|Kneeling Squat|weight_reps|legs|barbell|
landmine-180s|Landmine 180's|weight_reps|core|landmine|
landmine-linear-jammer|Landmine Linear Jammer|weight_reps|shoulders|landmine|
lateral-bound|Lateral Bound|reps|conditioning|bodyweight|
lateral-box-jump|Lateral Box Jump|reps|conditioning||
lateral-cone-hops|Lateral Cone Hops|reps|conditioning||
latissimus-dorsi-smr|Latissimus Dorsi-SMR|duration|mobility|foam roll|
leg-over-floor-press|Leg-Over Floor Press|weight_reps|chest|kettlebell|
leg-up-hamstring-stretch|Leg-Up Hamstring Stretch|duration|mobility||
leg-lift|Leg Lift|reps|legs|bodyweight|
leg-pull-in|Leg Pull-In|reps|core|bodyweight|
leverage-chest-press|Leverage Chest Press|weight_reps|chest|machine|
leverage-deadlift|Leverage Deadlift|weight_reps|legs|machine|
leverage-decline-chest-press|Leverage Decline Chest Press|weight_reps|chest|machine|
leverage-high-row|Leverage High Row|weight_reps|back|machine|
leverage-incline-chest-press|Leverage Incline Chest Press|weight_reps|chest|machine|
leverage-iso-row|Leverage Iso Row|weight_reps|back|machine|
leverage-shoulder-press|Leverage Shoulder Press|weight_reps|shoulders|machine|
leverage-shrug|Leverage Shrug|weight_reps|back|machine|
linear-3-part-start-technique|Linear 3-Part Start Technique|reps|conditioning||
linear-acceleration-wall-drill|Linear Acceleration Wall Drill|duration|conditioning||
linear-depth-jump|Linear Depth Jump|reps|conditioning||
log-lift|Log Lift|weight_reps|conditioning||
london-bridges|London Bridges|reps|back||
looking-at-ceiling|Looking At Ceiling|duration|mobility||
low-cable-crossover|Low Cable Crossover|weight_reps|chest|cable|
low-cable-triceps-extension|Low Cable Triceps Extension|weight_reps|arms|cable|
low-pulley-row-to-neck|Low Pulley Row To Neck|weight_reps|shoulders|cable|
lower-back-smr|Lower Back-SMR|duration|mobility|foam roll|
lower-back-curl|Lower Back Curl|reps|mobility|bodyweight|
lunge-pass-through|Lunge Pass Through|weight_reps|legs|kettlebell|
lunge-sprint|Lunge Sprint|weight_reps|legs|machine|
lying-bent-leg-groin|Lying Bent Leg Groin|duration|mobility||
lying-cable-curl|Lying Cable Curl|weight_reps|arms|cable|
lying-cambered-barbell-row|Lying Cambered Barbell Row|weight_reps|back|barbell|
lying-close-grip-bar-curl-on-high-pulley|Lying Close-Grip Bar Curl On High Pulley|weight_reps|arms|cable|
lying-close-grip-barbell-triceps-extension-behind-the-head|Lying Close-Grip Barbell Triceps Extension Behind The Head|weight_reps|arms|barbell|
lying-close-grip-barbell-triceps-press-to-chin|Lying Close-Grip Barbell Triceps Press To Chin|weight_reps|arms|ez bar|
lying-crossover|Lying Crossover|duration|mobility|bodyweight|
lying-dumbbell-tricep-extension|Lying Dumbbell Tricep Extension|weight_reps|arms|dumbbell|
lying-face-down-plate-neck-resistance|Lying Face Down Plate Neck Resistance|weight_reps|shoulders||
lying-face-up-plate-neck-resistance|Lying Face Up Plate Neck Resistance|weight_reps|shoulders||
lying-glute|Lying Glute|duration|mobility|bodyweight|
lying-hamstring|Lying Hamstring|duration|mobility||
lying-high-bench-barbell-curl|Lying High Bench Barbell Curl|weight_reps|arms|barbell|
lying-machine-squat|Lying Machine Squat|weight_reps|legs|machine|
lying-one-arm-lateral-raise|Lying One-Arm Lateral Raise|weight_reps|shoulders|dumbbell|
lying-prone-quadriceps|Lying Prone Quadriceps|duration|mobility|bodyweight|
lying-rear-delt-raise|Lying Rear Delt Raise|weight_reps|shoulders|dumbbell|
lying-supine-dumbbell-curl|Lying Supine Dumbbell Curl|weight_reps|arms|dumbbell|
lying-t-bar-row|Lying T-Bar Row|weight_reps|back|machine|
lying-triceps-press|Lying Triceps Press|weight_reps|arms|ez bar|
machine-bicep-curl|Machine Bicep Curl|weight_reps|arms|machine|
machine-preacher-curls|Machine Preacher Curls|weight_reps|arms|machine|
machine-triceps-extension|Machine Triceps Extension|weight_reps|arms|machine|
medicine-ball-chest-pass|Medicine Ball Chest Pass|reps|conditioning|medicine ball|
medicine-ball-full-twist|Medicine Ball Full Twist|reps|conditioning|medicine ball|
medicine-ball-scoop-throw|Medicine Ball Scoop Throw|reps|conditioning|medicine ball|
middle-back-shrug|Middle Back Shrug|weight_reps|back|dumbbell|
middle-back-stretch|Middle Back Stretch|duration|mobility||
mixed-grip-chin|Mixed Grip Chin|reps|back||
monster-walk|Monster Walk|reps|legs|band|
moving-claw-series|Moving Claw Series|reps|conditioning||
muscle-snatch|Muscle Snatch|weight_reps|legs|barbell|
muscle-up|Muscle Up|reps|back||
narrow-stance-hack-squats|Narrow Stance Hack Squats|weight_reps|legs|machine|
narrow-stance-leg-press|Narrow Stance Leg Press|weight_reps|legs|machine|
narrow-stance-squats|Narrow Stance Squats|weight_reps|legs|barbell|
natural-glute-ham-raise|Natural Glute Ham Raise|reps|legs|bodyweight|
neck-smr|Neck-SMR|duration|mobility||
neck-press|Neck Press|weight_reps|chest|barbell|
oblique-crunches|Oblique Crunches|reps|core|bodyweight|
oblique-crunches-on-the-floor|Oblique Crunches - On The Floor|reps|core|bodyweight|
olympic-squat|Olympic Squat|weight_reps|legs|barbell|
on-your-back-quad-stretch|On-Your-Back Quad Stretch|duration|mobility||
on-your-side-quad-stretch|On Your Side Quad Stretch|duration|mobility||
one-arm-flat-bench-dumbbell-flye|One-Arm Flat Bench Dumbbell Flye|weight_reps|chest|dumbbell|
one-arm-high-pulley-cable-side-bends|One-Arm High-Pulley Cable Side Bends|weight_reps|core|cable|
one-arm-incline-lateral-raise|One-Arm Incline Lateral Raise|weight_reps|shoulders|dumbbell|
one-arm-kettlebell-clean|One-Arm Kettlebell Clean|weight_reps|legs|kettlebell|
one-arm-kettlebell-clean-and-jerk|One-Arm Kettlebell Clean and Jerk|weight_reps|shoulders|kettlebell|
one-arm-kettlebell-floor-press|One-Arm Kettlebell Floor Press|weight_reps|chest|kettlebell|
one-arm-kettlebell-jerk|One-Arm Kettlebell Jerk|weight_reps|shoulders|kettlebell|
one-arm-kettlebell-military-press-to-the-side|One-Arm Kettlebell Military Press To The Side|weight_reps|shoulders|kettlebell|
one-arm-kettlebell-para-press|One-Arm Kettlebell Para Press|weight_reps|shoulders|kettlebell|
one-arm-kettlebell-push-press|One-Arm Kettlebell Push Press|weight_reps|shoulders|kettlebell|
one-arm-kettlebell-row|One-Arm Kettlebell Row|weight_reps|back|kettlebell|
one-arm-kettlebell-snatch|One-Arm Kettlebell Snatch|weight_reps|shoulders|kettlebell|
one-arm-kettlebell-split-jerk|One-Arm Kettlebell Split Jerk|weight_reps|shoulders|kettlebell|
one-arm-kettlebell-split-snatch|One-Arm Kettlebell Split Snatch|weight_reps|shoulders|kettlebell|
one-arm-kettlebell-swings|One-Arm Kettlebell Swings|weight_reps|legs|kettlebell|
one-arm-long-bar-row|One-Arm Long Bar Row|weight_reps|back|landmine|
one-arm-medicine-ball-slam|One-Arm Medicine Ball Slam|reps|core|medicine ball|
one-arm-open-palm-kettlebell-clean|One-Arm Open Palm Kettlebell Clean|weight_reps|legs|kettlebell|
one-arm-overhead-kettlebell-squats|One-Arm Overhead Kettlebell Squats|weight_reps|legs|kettlebell|
one-arm-side-deadlift|One-Arm Side Deadlift|weight_reps|legs|barbell|
one-arm-side-laterals|One-Arm Side Laterals|weight_reps|shoulders|dumbbell|
one-legged-cable-kickback|One-Legged Cable Kickback|weight_reps|legs|cable|
one-arm-against-wall|One Arm Against Wall|duration|mobility||
one-arm-chin-up|One Arm Chin-Up|reps|back||
one-arm-dumbbell-bench-press|One Arm Dumbbell Bench Press|weight_reps|chest|dumbbell|
one-arm-dumbbell-preacher-curl|One Arm Dumbbell Preacher Curl|weight_reps|arms|dumbbell|
one-arm-floor-press|One Arm Floor Press|weight_reps|arms|barbell|
one-arm-lat-pulldown|One Arm Lat Pulldown|weight_reps|back|cable|
one-arm-pronated-dumbbell-triceps-extension|One Arm Pronated Dumbbell Triceps Extension|weight_reps|arms|dumbbell|
one-arm-supinated-dumbbell-triceps-extension|One Arm Supinated Dumbbell Triceps Extension|weight_reps|arms|dumbbell|
one-half-locust|One Half Locust|duration|mobility||
one-handed-hang|One Handed Hang|duration|mobility||
one-knee-to-chest|One Knee To Chest|duration|mobility||
one-leg-barbell-squat|One Leg Barbell Squat|weight_reps|legs|barbell|
open-palm-kettlebell-clean|Open Palm Kettlebell Clean|weight_reps|legs|kettlebell|
otis-up|Otis-Up|weight_reps|core||
overhead-cable-curl|Overhead Cable Curl|weight_reps|arms|cable|
overhead-lat|Overhead Lat|duration|mobility||
overhead-slam|Overhead Slam|reps|conditioning|medicine ball|
overhead-squat|Overhead Squat|weight_reps|legs|barbell|
overhead-stretch|Overhead Stretch|duration|mobility||
overhead-triceps|Overhead Triceps|duration|mobility|bodyweight|
pallof-press|Pallof Press|weight_reps|core|cable|
pallof-press-with-rotation|Pallof Press With Rotation|weight_reps|core|cable|
palms-down-dumbbell-wrist-curl-over-a-bench|Palms-Down Dumbbell Wrist Curl Over A Bench|weight_reps|arms|dumbbell|
palms-down-wrist-curl-over-a-bench|Palms-Down Wrist Curl Over A Bench|weight_reps|arms|barbell|
palms-up-barbell-wrist-curl-over-a-bench|Palms-Up Barbell Wrist Curl Over A Bench|weight_reps|arms|barbell|
palms-up-dumbbell-wrist-curl-over-a-bench|Palms-Up Dumbbell Wrist Curl Over A Bench|weight_reps|arms|dumbbell|
parallel-bar-dip|Parallel Bar Dip|reps|arms||
pelvic-tilt-into-bridge|Pelvic Tilt Into Bridge|reps|mobility||
peroneals-smr|Peroneals-SMR|duration|mobility|foam roll|
peroneals-stretch|Peroneals Stretch|duration|mobility||
physioball-hip-bridge|Physioball Hip Bridge|reps|legs|exercise ball|
pin-presses|Pin Presses|weight_reps|arms|barbell|
piriformis-smr|Piriformis-SMR|duration|mobility|foam roll|
plate-pinch|Plate Pinch|duration|arms||
plate-twist|Plate Twist|weight_reps|core||
platform-hamstring-slides|Platform Hamstring Slides|reps|legs||
plie-dumbbell-squat|Plie Dumbbell Squat|weight_reps|legs|dumbbell|
plyo-kettlebell-pushups|Plyo Kettlebell Pushups|reps|chest|kettlebell|
plyo-push-up|Plyo Push-up|reps|conditioning|bodyweight|
posterior-tibialis-stretch|Posterior Tibialis Stretch|duration|mobility||
power-clean|Power Clean|weight_reps|legs|barbell|
power-clean-from-blocks|Power Clean from Blocks|weight_reps|legs|barbell|
power-jerk|Power Jerk|weight_reps|legs|barbell|
power-partials|Power Partials|weight_reps|shoulders|dumbbell|
power-snatch|Power Snatch|weight_reps|legs|barbell|
power-snatch-from-blocks|Power Snatch from Blocks|weight_reps|legs|barbell|
power-stairs|Power Stairs|weight_reps|conditioning||
preacher-curl|Preacher Curl|weight_reps|arms|barbell|
preacher-hammer-dumbbell-curl|Preacher Hammer Dumbbell Curl|weight_reps|arms|dumbbell|
press-sit-up|Press Sit-Up|weight_reps|core|barbell|
prone-manual-hamstring|Prone Manual Hamstring|reps|legs||
prowler-sprint|Prowler Sprint|distance|conditioning||
pull-through|Pull Through|weight_reps|legs|cable|
push-up-wide|Push-Up Wide|reps|chest|bodyweight|
push-ups-close-triceps-position|Push-Ups - Close Triceps Position|reps|arms|bodyweight|
push-ups-with-feet-elevated|Push-Ups With Feet Elevated|reps|chest|bodyweight|
push-ups-with-feet-on-an-exercise-ball|Push-Ups With Feet On An Exercise Ball|reps|chest|exercise ball|
push-press|Push Press|weight_reps|shoulders|barbell|
push-press-behind-the-neck|Push Press - Behind the Neck|weight_reps|shoulders|barbell|
push-up-to-side-plank|Push Up to Side Plank|reps|chest|bodyweight|
pushups-close-and-wide-hand-positions|Pushups (Close and Wide Hand Positions)|reps|chest|bodyweight|
pyramid|Pyramid|duration|mobility|exercise ball|
quad-stretch|Quad Stretch|duration|mobility||
quadriceps-smr|Quadriceps-SMR|duration|mobility|foam roll|
quick-leap|Quick Leap|reps|conditioning||
rack-delivery|Rack Delivery|weight_reps|shoulders|barbell|
rack-pull-with-bands|Rack Pull with Bands|weight_reps|back|barbell|
rack-pulls|Rack Pulls|weight_reps|back|barbell|
rear-leg-raises|Rear Leg Raises|reps|mobility|bodyweight|
recumbent-bike|Recumbent Bike|distance|conditioning|machine|
return-push-from-stance|Return Push from Stance|reps|conditioning|medicine ball|
reverse-band-bench-press|Reverse Band Bench Press|weight_reps|arms|barbell|
reverse-band-box-squat|Reverse Band Box Squat|weight_reps|legs|barbell|
reverse-band-deadlift|Reverse Band Deadlift|weight_reps|back|barbell|
reverse-band-power-squat|Reverse Band Power Squat|weight_reps|legs|barbell|
reverse-band-sumo-deadlift|Reverse Band Sumo Deadlift|weight_reps|legs|barbell|
reverse-barbell-curl|Reverse Barbell Curl|weight_reps|arms|barbell|
reverse-barbell-preacher-curls|Reverse Barbell Preacher Curls|weight_reps|arms|ez bar|
reverse-cable-curl|Reverse Cable Curl|weight_reps|arms|cable|
reverse-crunch|Reverse Crunch|reps|core|bodyweight|
reverse-flyes-with-external-rotation|Reverse Flyes With External Rotation|weight_reps|shoulders|dumbbell|
reverse-grip-bent-over-rows|Reverse Grip Bent-Over Rows|weight_reps|back|barbell|
reverse-grip-triceps-pushdown|Reverse Grip Triceps Pushdown|weight_reps|arms|cable|
reverse-hyperextension|Reverse Hyperextension|weight_reps|legs|machine|
reverse-machine-flyes|Reverse Machine Flyes|weight_reps|shoulders|machine|
reverse-plate-curls|Reverse Plate Curls|weight_reps|arms||
reverse-triceps-bench-press|Reverse Triceps Bench Press|weight_reps|arms|barbell|
rhomboids-smr|Rhomboids-SMR|duration|mobility|foam roll|
rickshaw-carry|Rickshaw Carry|distance|conditioning||
rickshaw-deadlift|Rickshaw Deadlift|weight_reps|conditioning||
ring-dips|Ring Dips|reps|arms||
rocket-jump|Rocket Jump|reps|conditioning|bodyweight|
rocking-standing-calf-raise|Rocking Standing Calf Raise|weight_reps|legs|barbell|
rocky-pull-ups-pulldowns|Rocky Pull-Ups/Pulldowns|reps|back||
romanian-deadlift-from-deficit|Romanian Deadlift from Deficit|weight_reps|legs|barbell|
rope-climb|Rope Climb|reps|back||
rope-crunch|Rope Crunch|weight_reps|core|cable|
rope-straight-arm-pulldown|Rope Straight-Arm Pulldown|weight_reps|back|cable|
round-the-world-shoulder-stretch|Round The World Shoulder Stretch|duration|mobility||
runners-stretch|Runner's Stretch|duration|mobility||
sandbag-load|Sandbag Load|weight_reps|conditioning||
scapular-pull-up|Scapular Pull-Up|reps|back||
scissor-kick|Scissor Kick|reps|mobility|bodyweight|
scissors-jump|Scissors Jump|reps|conditioning|bodyweight|
seated-band-hamstring-curl|Seated Band Hamstring Curl|reps|legs||
seated-barbell-military-press|Seated Barbell Military Press|weight_reps|shoulders|barbell|
seated-barbell-twist|Seated Barbell Twist|weight_reps|core|barbell|
seated-bent-over-one-arm-dumbbell-triceps-extension|Seated Bent-Over One-Arm Dumbbell Triceps Extension|weight_reps|arms|dumbbell|
seated-bent-over-rear-delt-raise|Seated Bent-Over Rear Delt Raise|weight_reps|shoulders|dumbbell|
seated-bent-over-two-arm-dumbbell-triceps-extension|Seated Bent-Over Two-Arm Dumbbell Triceps Extension|weight_reps|arms|dumbbell|
seated-biceps|Seated Biceps|duration|mobility|bodyweight|
seated-cable-shoulder-press|Seated Cable Shoulder Press|weight_reps|shoulders|cable|
seated-calf-raise|Seated Calf Raise|weight_reps|legs|machine|
seated-calf-stretch|Seated Calf Stretch|duration|mobility||
seated-close-grip-concentration-barbell-curl|Seated Close-Grip Concentration Barbell Curl|weight_reps|arms|barbell|
seated-dumbbell-curl|Seated Dumbbell Curl|weight_reps|arms|dumbbell|
seated-dumbbell-inner-biceps-curl|Seated Dumbbell Inner Biceps Curl|weight_reps|arms|dumbbell|
seated-dumbbell-palms-down-wrist-curl|Seated Dumbbell Palms-Down Wrist Curl|weight_reps|arms|dumbbell|
seated-dumbbell-palms-up-wrist-curl|Seated Dumbbell Palms-Up Wrist Curl|weight_reps|arms|dumbbell|
seated-dumbbell-press|Seated Dumbbell Press|weight_reps|shoulders|dumbbell|
seated-flat-bench-leg-pull-in|Seated Flat Bench Leg Pull-In|reps|core|bodyweight|
seated-floor-hamstring-stretch|Seated Floor Hamstring Stretch|duration|mobility||
seated-front-deltoid|Seated Front Deltoid|duration|mobility|bodyweight|
seated-glute|Seated Glute|duration|mobility|bodyweight|
seated-good-mornings|Seated Good Mornings|weight_reps|back|barbell|
seated-hamstring|Seated Hamstring|duration|mobility||
seated-hamstring-and-calf-stretch|Seated Hamstring and Calf Stretch|duration|mobility||
seated-head-harness-neck-resistance|Seated Head Harness Neck Resistance|weight_reps|shoulders||
seated-leg-tucks|Seated Leg Tucks|reps|core|bodyweight|
seated-one-arm-dumbbell-palms-down-wrist-curl|Seated One-Arm Dumbbell Palms-Down Wrist Curl|weight_reps|arms|dumbbell|
seated-one-arm-dumbbell-palms-up-wrist-curl|Seated One-Arm Dumbbell Palms-Up Wrist Curl|weight_reps|arms|dumbbell|
seated-one-arm-cable-pulley-rows|Seated One-arm Cable Pulley Rows|weight_reps|back|cable|
seated-overhead-stretch|Seated Overhead Stretch|duration|mobility||
seated-palm-up-barbell-wrist-curl|Seated Palm-Up Barbell Wrist Curl|weight_reps|arms|barbell|
seated-palms-down-barbell-wrist-curl|Seated Palms-Down Barbell Wrist Curl|weight_reps|arms|barbell|
seated-side-lateral-raise|Seated Side Lateral Raise|weight_reps|shoulders|dumbbell|
seated-triceps-press|Seated Triceps Press|weight_reps|arms|dumbbell|
seated-two-arm-palms-up-low-pulley-wrist-curl|Seated Two-Arm Palms-Up Low-Pulley Wrist Curl|weight_reps|arms|cable|
see-saw-press-alternating-side-press|See-Saw Press (Alternating Side Press)|weight_reps|shoulders|dumbbell|
shotgun-row|Shotgun Row|weight_reps|back|cable|
shoulder-circles|Shoulder Circles|reps|mobility||
shoulder-raise|Shoulder Raise|reps|mobility||
shoulder-stretch|Shoulder Stretch|duration|mobility||
side-lying-floor-stretch|Side-Lying Floor Stretch|duration|mobility||
side-hop-sprint|Side Hop-Sprint|reps|conditioning||
side-jackknife|Side Jackknife|reps|core|bodyweight|
side-laterals-to-front-raise|Side Laterals to Front Raise|weight_reps|shoulders|dumbbell|
side-leg-raises|Side Leg Raises|reps|mobility|bodyweight|
side-lying-groin-stretch|Side Lying Groin Stretch|duration|mobility||
side-neck-stretch|Side Neck Stretch|duration|mobility||
side-standing-long-jump|Side Standing Long Jump|reps|conditioning||
side-to-side-chins|Side To Side Chins|reps|back||
side-wrist-pull|Side Wrist Pull|duration|mobility||
side-to-side-box-shuffle|Side to Side Box Shuffle|reps|conditioning||
single-arm-cable-crossover|Single-Arm Cable Crossover|weight_reps|chest|cable|
single-arm-linear-jammer|Single-Arm Linear Jammer|weight_reps|shoulders|landmine|
single-arm-push-up|Single-Arm Push-Up|reps|chest|bodyweight|
single-cone-sprint-drill|Single-Cone Sprint Drill|duration|conditioning||
single-leg-high-box-squat|Single-Leg High Box Squat|reps|legs||
single-leg-hop-progression|Single-Leg Hop Progression|reps|conditioning||
single-leg-lateral-hop|Single-Leg Lateral Hop|reps|conditioning||
single-leg-leg-extension|Single-Leg Leg Extension|weight_reps|legs|machine|
single-leg-stride-jump|Single-Leg Stride Jump|reps|conditioning||
single-dumbbell-raise|Single Dumbbell Raise|weight_reps|shoulders|dumbbell|
single-leg-butt-kick|Single Leg Butt Kick|reps|conditioning|bodyweight|
single-leg-glute-bridge|Single Leg Glute Bridge|reps|legs|bodyweight|
single-leg-push-off|Single Leg Push-off|reps|conditioning||
sit-squats|Sit Squats|reps|mobility||
skating|Skating|distance|conditioning||
sled-drag-harness|Sled Drag - Harness|distance|conditioning||
sled-overhead-backward-walk|Sled Overhead Backward Walk|distance|shoulders||
sled-overhead-triceps-extension|Sled Overhead Triceps Extension|weight_reps|arms||
sled-push|Sled Push|distance|conditioning||
sled-reverse-flye|Sled Reverse Flye|weight_reps|shoulders||
sled-row|Sled Row|weight_reps|back||
sledgehammer-swings|Sledgehammer Swings|reps|conditioning||
smith-incline-shoulder-raise|Smith Incline Shoulder Raise|weight_reps|shoulders|machine|
smith-machine-behind-the-back-shrug|Smith Machine Behind the Back Shrug|weight_reps|back|machine|
smith-machine-bench-press|Smith Machine Bench Press|weight_reps|chest|machine|
smith-machine-bent-over-row|Smith Machine Bent Over Row|weight_reps|back|machine|
smith-machine-calf-raise|Smith Machine Calf Raise|weight_reps|legs|machine|
smith-machine-close-grip-bench-press|Smith Machine Close-Grip Bench Press|weight_reps|arms|machine|
smith-machine-decline-press|Smith Machine Decline Press|weight_reps|chest|machine|
smith-machine-hang-power-clean|Smith Machine Hang Power Clean|weight_reps|legs|machine|
smith-machine-hip-raise|Smith Machine Hip Raise|weight_reps|core|machine|
smith-machine-incline-bench-press|Smith Machine Incline Bench Press|weight_reps|chest|machine|
smith-machine-leg-press|Smith Machine Leg Press|weight_reps|legs|machine|
smith-machine-one-arm-upright-row|Smith Machine One-Arm Upright Row|weight_reps|shoulders|machine|
smith-machine-overhead-shoulder-press|Smith Machine Overhead Shoulder Press|weight_reps|shoulders|machine|
smith-machine-pistol-squat|Smith Machine Pistol Squat|weight_reps|legs|machine|
smith-machine-reverse-calf-raises|Smith Machine Reverse Calf Raises|weight_reps|legs|machine|
smith-machine-squat|Smith Machine Squat|weight_reps|legs|machine|
smith-machine-stiff-legged-deadlift|Smith Machine Stiff-Legged Deadlift|weight_reps|legs|machine|
smith-machine-upright-row|Smith Machine Upright Row|weight_reps|back|machine|
smith-single-leg-split-squat|Smith Single-Leg Split Squat|weight_reps|legs|machine|
snatch|Snatch|weight_reps|legs|barbell|
snatch-balance|Snatch Balance|weight_reps|legs|barbell|
snatch-deadlift|Snatch Deadlift|weight_reps|legs|barbell|
snatch-pull|Snatch Pull|weight_reps|legs|barbell|
snatch-shrug|Snatch Shrug|weight_reps|back|barbell|
snatch-from-blocks|Snatch from Blocks|weight_reps|legs|barbell|
speed-band-overhead-triceps|Speed Band Overhead Triceps|reps|arms|band|
speed-box-squat|Speed Box Squat|weight_reps|legs|barbell|
speed-squats|Speed Squats|weight_reps|legs|barbell|
spell-caster|Spell Caster|weight_reps|core|dumbbell|
spider-crawl|Spider Crawl|duration|core|bodyweight|
spider-curl|Spider Curl|weight_reps|arms|ez bar|
spinal-stretch|Spinal Stretch|duration|mobility||
split-clean|Split Clean|weight_reps|legs|barbell|
split-jerk|Split Jerk|weight_reps|legs|barbell|
split-jump|Split Jump|reps|conditioning|bodyweight|
split-snatch|Split Snatch|weight_reps|legs|barbell|
split-squats|Split Squats|reps|mobility||
squat-jerk|Squat Jerk|weight_reps|legs|barbell|
squat-with-bands|Squat with Bands|weight_reps|legs|barbell|
squat-with-chains|Squat with Chains|weight_reps|legs|barbell|
squat-with-plate-movers|Squat with Plate Movers|weight_reps|legs|barbell|
standing-alternating-dumbbell-press|Standing Alternating Dumbbell Press|weight_reps|shoulders|dumbbell|
standing-barbell-calf-raise|Standing Barbell Calf Raise|weight_reps|legs|barbell|
standing-barbell-press-behind-neck|Standing Barbell Press Behind Neck|weight_reps|shoulders|barbell|
standing-bent-over-one-arm-dumbbell-triceps-extension|Standing Bent-Over One-Arm Dumbbell Triceps Extension|weight_reps|arms|dumbbell|
standing-bent-over-two-arm-dumbbell-triceps-extension|Standing Bent-Over Two-Arm Dumbbell Triceps Extension|weight_reps|arms|dumbbell|
standing-biceps-stretch|Standing Biceps Stretch|duration|mobility||
standing-bradford-press|Standing Bradford Press|weight_reps|shoulders|barbell|
standing-cable-chest-press|Standing Cable Chest Press|weight_reps|chest|cable|
standing-cable-lift|Standing Cable Lift|weight_reps|core|cable|
standing-cable-wood-chop|Standing Cable Wood Chop|weight_reps|core|cable|
standing-concentration-curl|Standing Concentration Curl|weight_reps|arms|dumbbell|
standing-dumbbell-calf-raise|Standing Dumbbell Calf Raise|weight_reps|legs|dumbbell|
standing-dumbbell-press|Standing Dumbbell Press|weight_reps|shoulders|dumbbell|
standing-dumbbell-reverse-curl|Standing Dumbbell Reverse Curl|weight_reps|arms|dumbbell|
standing-dumbbell-straight-arm-front-delt-raise-above-head|Standing Dumbbell Straight-Arm Front Delt Raise Above Head|weight_reps|shoulders|dumbbell|
standing-dumbbell-upright-row|Standing Dumbbell Upright Row|weight_reps|back|dumbbell|
standing-elevated-quad-stretch|Standing Elevated Quad Stretch|duration|mobility||
standing-front-barbell-raise-over-head|Standing Front Barbell Raise Over Head|weight_reps|shoulders|barbell|
standing-gastrocnemius-calf-stretch|Standing Gastrocnemius Calf Stretch|duration|mobility||
standing-hamstring-and-calf-stretch|Standing Hamstring and Calf Stretch|duration|mobility||
standing-hip-circles|Standing Hip Circles|reps|mobility|bodyweight|
standing-hip-flexors|Standing Hip Flexors|duration|mobility||
standing-inner-biceps-curl|Standing Inner-Biceps Curl|weight_reps|arms|dumbbell|
standing-lateral-stretch|Standing Lateral Stretch|duration|mobility||
standing-leg-curl|Standing Leg Curl|weight_reps|legs|machine|
standing-long-jump|Standing Long Jump|reps|conditioning|bodyweight|
standing-low-pulley-deltoid-raise|Standing Low-Pulley Deltoid Raise|weight_reps|shoulders|cable|
standing-low-pulley-one-arm-triceps-extension|Standing Low-Pulley One-Arm Triceps Extension|weight_reps|arms|cable|
standing-olympic-plate-hand-squeeze|Standing Olympic Plate Hand Squeeze|duration|arms||
standing-one-arm-cable-curl|Standing One-Arm Cable Curl|weight_reps|arms|cable|
standing-one-arm-dumbbell-curl-over-incline-bench|Standing One-Arm Dumbbell Curl Over Incline Bench|weight_reps|arms|dumbbell|
standing-one-arm-dumbbell-triceps-extension|Standing One-Arm Dumbbell Triceps Extension|weight_reps|arms|dumbbell|
standing-overhead-barbell-triceps-extension|Standing Overhead Barbell Triceps Extension|weight_reps|arms|barbell|
standing-palm-in-one-arm-dumbbell-press|Standing Palm-In One-Arm Dumbbell Press|weight_reps|shoulders|dumbbell|
standing-palms-in-dumbbell-press|Standing Palms-In Dumbbell Press|weight_reps|shoulders|dumbbell|
standing-palms-up-barbell-behind-the-back-wrist-curl|Standing Palms-Up Barbell Behind The Back Wrist Curl|weight_reps|arms|barbell|
standing-pelvic-tilt|Standing Pelvic Tilt|reps|mobility||
standing-rope-crunch|Standing Rope Crunch|weight_reps|core|cable|
standing-soleus-and-achilles-stretch|Standing Soleus And Achilles Stretch|duration|mobility||
standing-toe-touches|Standing Toe Touches|duration|mobility||
standing-towel-triceps-extension|Standing Towel Triceps Extension|reps|arms|bodyweight|
standing-two-arm-overhead-throw|Standing Two-Arm Overhead Throw|reps|conditioning|medicine ball|
star-jump|Star Jump|reps|conditioning|bodyweight|
step-up-with-knee-raise|Step-up with Knee Raise|reps|legs|bodyweight|
step-mill|Step Mill|duration|conditioning|machine|
stiff-legged-barbell-deadlift|Stiff-Legged Barbell Deadlift|weight_reps|legs|barbell|
stiff-legged-dumbbell-deadlift|Stiff-Legged Dumbbell Deadlift|weight_reps|legs|dumbbell|
stiff-leg-barbell-good-morning|Stiff Leg Barbell Good Morning|weight_reps|back|barbell|
stomach-vacuum|Stomach Vacuum|duration|mobility|bodyweight|
straight-arm-dumbbell-pullover|Straight-Arm Dumbbell Pullover|weight_reps|chest|dumbbell|
straight-arm-pulldown|Straight-Arm Pulldown|weight_reps|back|cable|
straight-bar-bench-mid-rows|Straight Bar Bench Mid Rows|weight_reps|back|barbell|
straight-raises-on-incline-bench|Straight Raises on Incline Bench|weight_reps|shoulders|barbell|
stride-jump-crossover|Stride Jump Crossover|reps|conditioning||
sumo-deadlift|Sumo Deadlift|weight_reps|legs|barbell|
sumo-deadlift-with-bands|Sumo Deadlift with Bands|weight_reps|legs|barbell|
sumo-deadlift-with-chains|Sumo Deadlift with Chains|weight_reps|legs|barbell|
superman|Superman|reps|mobility|bodyweight|
supine-chest-throw|Supine Chest Throw|reps|conditioning|medicine ball|
supine-one-arm-overhead-throw|Supine One-Arm Overhead Throw|reps|conditioning|medicine ball|
supine-two-arm-overhead-throw|Supine Two-Arm Overhead Throw|reps|conditioning|medicine ball|
suspended-fallout|Suspended Fallout|reps|core||
suspended-push-up|Suspended Push-Up|reps|chest||
suspended-reverse-crunch|Suspended Reverse Crunch|reps|core||
suspended-row|Suspended Row|reps|back||
suspended-split-squat|Suspended Split Squat|reps|legs||
svend-press|Svend Press|weight_reps|chest||
t-bar-row-with-handle|T-Bar Row with Handle|weight_reps|back|landmine|
tate-press|Tate Press|weight_reps|arms|dumbbell|
the-straddle|The Straddle|duration|mobility||
tire-flip|Tire Flip|weight_reps|conditioning||
toe-touchers|Toe Touchers|reps|mobility|bodyweight|
torso-rotation|Torso Rotation|reps|mobility|exercise ball|
trail-running-walking|Trail Running/Walking|distance|conditioning||
trap-bar-deadlift|Trap Bar Deadlift|weight_reps|legs||
tricep-dumbbell-kickback|Tricep Dumbbell Kickback|weight_reps|arms|dumbbell|
tricep-side-stretch|Tricep Side Stretch|duration|mobility||
triceps-overhead-extension-with-rope|Triceps Overhead Extension with Rope|weight_reps|arms|cable|
triceps-pushdown-rope-attachment|Triceps Pushdown - Rope Attachment|weight_reps|arms|cable|
triceps-pushdown-v-bar-attachment|Triceps Pushdown - V-Bar Attachment|weight_reps|arms|cable|
triceps-stretch|Triceps Stretch|duration|mobility||
tuck-crunch|Tuck Crunch|reps|core|bodyweight|
two-arm-dumbbell-preacher-curl|Two-Arm Dumbbell Preacher Curl|weight_reps|arms|dumbbell|
two-arm-kettlebell-clean|Two-Arm Kettlebell Clean|weight_reps|shoulders|kettlebell|
two-arm-kettlebell-jerk|Two-Arm Kettlebell Jerk|weight_reps|shoulders|kettlebell|
two-arm-kettlebell-military-press|Two-Arm Kettlebell Military Press|weight_reps|shoulders|kettlebell|
two-arm-kettlebell-row|Two-Arm Kettlebell Row|weight_reps|back|kettlebell|
underhand-cable-pulldowns|Underhand Cable Pulldowns|weight_reps|back|cable|
upper-back-leg-grab|Upper Back-Leg Grab|duration|mobility||
upper-back-stretch|Upper Back Stretch|duration|mobility||
upright-barbell-row|Upright Barbell Row|weight_reps|shoulders|barbell|
upright-cable-row|Upright Cable Row|weight_reps|back|cable|
upright-row-with-bands|Upright Row - With Bands|reps|back|band|
upward-stretch|Upward Stretch|duration|mobility||
v-bar-pulldown|V-Bar Pulldown|weight_reps|back|cable|
v-bar-pullup|V-Bar Pullup|reps|back|bodyweight|
vertical-swing|Vertical Swing|weight_reps|conditioning|dumbbell|
weighted-ball-hyperextension|Weighted Ball Hyperextension|weight_reps|back|exercise ball|
weighted-ball-side-bend|Weighted Ball Side Bend|weight_reps|core|exercise ball|
weighted-bench-dip|Weighted Bench Dip|weight_reps|arms||
weighted-crunches|Weighted Crunches|weight_reps|core|medicine ball|
weighted-jump-squat|Weighted Jump Squat|weight_reps|legs|barbell|
weighted-pull-ups|Weighted Pull Ups|weight_reps|back||
weighted-sissy-squat|Weighted Sissy Squat|weight_reps|legs|barbell|
weighted-sit-ups-with-bands|Weighted Sit-Ups - With Bands|weight_reps|core||
weighted-squat|Weighted Squat|weight_reps|legs||
wide-grip-barbell-bench-press|Wide-Grip Barbell Bench Press|weight_reps|chest|barbell|
wide-grip-decline-barbell-bench-press|Wide-Grip Decline Barbell Bench Press|weight_reps|chest|barbell|
wide-grip-decline-barbell-pullover|Wide-Grip Decline Barbell Pullover|weight_reps|chest|barbell|
wide-grip-pulldown-behind-the-neck|Wide-Grip Pulldown Behind The Neck|weight_reps|back|cable|
wide-grip-rear-pull-up|Wide-Grip Rear Pull-Up|reps|back|bodyweight|
wide-grip-standing-barbell-curl|Wide-Grip Standing Barbell Curl|weight_reps|arms|barbell|
wide-stance-barbell-squat|Wide Stance Barbell Squat|weight_reps|legs|barbell|
wide-stance-stiff-legs|Wide Stance Stiff Legs|weight_reps|legs|barbell|
wind-sprints|Wind Sprints|reps|core|bodyweight|
windmills|Windmills|reps|mobility||
worlds-greatest-stretch|World's Greatest Stretch|duration|mobility||
wrist-circles|Wrist Circles|reps|mobility|bodyweight|
wrist-roller|Wrist Roller|weight_reps|arms||
wrist-rotations-with-straight-bar|Wrist Rotations with Straight Bar|weight_reps|arms|barbell|
yoke-walk|Yoke Walk|distance|conditioning||
zercher-squats|Zercher Squats|weight_reps|legs|barbell|
zottman-curl|Zottman Curl|weight_reps|arms|dumbbell|
zottman-preacher-curl|Zottman Preacher Curl|weight_reps|arms|dumbbell|`;
