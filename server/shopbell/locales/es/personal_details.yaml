name: soy, señor, señora, sr, sra, don, doña
address: calle, avenida, av, carrera, plaza, colonia, vivo en
