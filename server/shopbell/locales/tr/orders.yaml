delivery_fee_line: 'Teslimat: {amount}'
total_line: 'Toplam: {amount}'
address_line: 'Adres: {address}'
note_line: 'Not: {note}'

reserved: "Teşekkürler[ {name}]. #{number} numaralı siparişi 24 saat bekletiyoruz:\n{summary}"
forwarded: "Teşekkürler[ {name}]. #{number} numaralı siparişi ekibe ilettim, ödeme için size yazacaklar:\n{summary}"
confirmed: "Teşekkürler[ {name}]! Ödemeniz ulaştı ve #{number} numaralı siparişiniz onaylandı:\n{summary}"
cancelled: '[{name}, ]#{number} numaralı siparişiniz iptal edildi.'
expired: '[{name}, ]#{number} numaralı siparişiniz zamanında ödenmediği için iptal edildi. Ödeme yaptıysanız lütfen dekontu buraya gönderin.'

status_draft: '#{number} numaralı sipariş ({items}) ekibimizde, ödeme için size yazacaklar.'
status_awaiting_payment: '#{number} numaralı sipariş ({items}) için {total} tutarında ödeme bekleniyor. Lütfen dekontu buraya gönderin.'
status_in_review: '#{number} numaralı siparişin ({items}) dekontunu kontrol ediyoruz, size haber vereceğiz.'
status_paid: '#{number} numaralı sipariş ({items}) ödendi ve onaylandı.'
status_fulfilled: '#{number} numaralı sipariş ({items}) tamamlandı.'
status_cancelled: '#{number} numaralı sipariş ({items}) iptal edildi.'

product_unavailable: 'Üzgünüz, bu ürünlerden biri artık satışta değil.'
sold_out: 'Üzgünüz, {product} şu anda tükendi.'
insufficient_stock: 'Üzgünüz, yalnızca {count} adet {product} var.'
mixed_currencies: 'Üzgünüz, bu fiyatlar farklı para birimlerinde olduğu için aynı siparişte yer alamaz.'
delivery_unavailable: 'Üzgünüz, bu sipariş yalnızca gelip alınabilir.'
total_changed: 'Bir fiyat az önce değişti, lütfen siparişinizi yeniden kontrol edin.'
too_many_unpaid: 'Ödenmemiş {count} siparişiniz var. Lütfen önce birini ödeyin veya iptal edin.'
orders_not_allowed: 'Üzgünüz, bu sohbette sipariş alamıyoruz.'
not_cancellable: 'Bu siparişi kendim iptal edemiyorum, ekipten yardım istedim.'
