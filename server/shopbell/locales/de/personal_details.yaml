name: ich bin, hier ist, herr, herrn, frau
address: straße, str, weg, platz, gasse, wohne
