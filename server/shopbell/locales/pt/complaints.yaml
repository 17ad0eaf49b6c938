late: >-
  chegou atrasad*, está atrasad*, com atraso, ainda esperando, não chegou, nunca chegou, não recebi
damaged: veio quebrad*, chegou quebrad*, danificad*, veio amassad*, chegou amassad*
wrong_item: pedido errado, produto errado, veio errado, não foi o que pedi
missing_item: veio faltando, está faltando, faltou, veio incompleto
overcharged: cobrado duas vezes, cobraram duas vezes, cobraram a mais, cobrança duplicada
rudeness: grosseir*, mal educad*, péssimo atendimento, mau atendimento
