name: sono, signor, signora
address: via, viale, piazza, corso, abito
