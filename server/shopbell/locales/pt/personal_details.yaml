name: sou, sou o, sou a, senhor, senhora, sr, sra, dona
address: rua, avenida, av, travessa, bairro, moro
