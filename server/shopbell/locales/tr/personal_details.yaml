name: ben, sayın
address: sokak, sok, cadde*, cad, mahalle*, mah, daire
