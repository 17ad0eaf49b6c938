# The word between tens and units.
tens_connector: ''
cardinals:
  '0': zero
  '1': one, a single
  '2': two, a couple, couple
  '3': three, thre
  '4': four
  '5': five
  '6': six, half a dozen, half dozen
  '7': seven
  '8': eight
  '9': nine
  '10': ten
  '11': eleven
  '12': twelve, dozen, dozens
  '13': thirteen, baker's dozen
  '14': fourteen
  '15': fifteen
  '16': sixteen
  '17': seventeen
  '18': eighteen, dozen and a half
  '19': nineteen
  '20': twenty
  '30': thirty
  '40': forty
  '50': fifty
  '60': sixty
  '70': seventy
  '80': eighty
  '90': ninety
  '100': hundred
  '1000': thousand
ordinals:
  '1': first, 1st, former
  '2': second, 2nd
  '3': third, 3rd
  '4': fourth, 4th
  '5': fifth, 5th
  '6': sixth, 6th
  '-1': last, latter
phrases:
  position: option, number
