name: saya, pak, bapak, ibu
address: jalan, jl, gang, blok, tinggal di
