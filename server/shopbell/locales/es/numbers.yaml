tens_connector: 'y'
cardinals:
  '0': cero
  '1': un, uno, una
  '2': dos, un par
  '3': tres
  '4': cuatro
  '5': cinco
  '6': seis, media docena
  '7': siete
  '8': ocho
  '9': nueve
  '10': diez
  '11': once
  '12': doce, docena, docenas
  '13': trece
  '14': catorce
  '15': quince
  '16': dieciséis
  '17': diecisiete
  '18': dieciocho, una docena y media, docena y media, docenas y media
  '19': diecinueve
  '20': veinte
  '21': veintiun*
  '22': veintidós
  '23': veintitrés
  '24': veinticuatro
  '25': veinticinco
  '26': veintiséis
  '27': veintisiete
  '28': veintiocho
  '29': veintinueve
  '30': treinta
  '40': cuarenta
  '50': cincuenta
  '60': sesenta
  '70': setenta
  '80': ochenta
  '90': noventa
  '100': cien
  '200': doscient*
ordinals:
  '1': primer, primero, primera
  '2': segundo, segunda
  '3': tercer, tercero, tercera
  '4': el cuarto, cuarta
  '5': quinto, quinta
  '6': sexto, sexta
  '-1': último, última
phrases:
  position: opción, número
