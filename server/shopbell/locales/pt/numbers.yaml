tens_connector: e
cardinals:
  '0': zero
  '1': um, uma
  '2': dois, duas
  '3': três
  '4': quatro
  '5': cinco
  '6': seis, meia dúzia
  '7': sete
  '8': oito
  '9': nove
  '10': dez
  '11': onze
  '12': doze, dúzia, dúzias
  '13': treze
  '14': catorze, quatorze
  '15': quinze
  '16': dezesseis, dezasseis
  '17': dezessete, dezassete
  '18': dezoito, uma dúzia e meia, dúzia e meia, dúzias e meia
  '19': dezenove, dezanove
  '20': vinte
  '30': trinta
  '40': quarenta
  '50': cinquenta, meio cento
  '60': sessenta
  '70': setenta
  '80': oitenta
  '90': noventa
  '100': cem, cento
  '200': duzent*
# Without an article, the feminine ordinals are weekdays.
ordinals:
  '1': primeiro, primeira
  '2': segundo, a segunda, segunda opção
  '3': terceiro, terceira
  '4': quarto, a quarta, quarta opção
  '5': quinto, a quinta, quinta opção
  '6': sexto, a sexta, sexta opção
  '-1': último, última
phrases:
  position: opção, número
