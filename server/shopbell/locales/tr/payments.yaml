request: "{amount} tutarını ödemek için:\n{instructions}\n\nÖdedikten sonra lütfen dekontun fotoğrafını veya PDF’ini buraya gönderin."
receipt_received: 'Teşekkürler[ {name}]! Dekontunuz ulaştı. Kontrol edip size haber vereceğiz.'
receipt_rejected: 'Üzgünüz[ {name}], bu dekontla eşleşen {amount} tutarında bir ödeme bulamadık. Kontrol edip tekrar gönderebilir misiniz?'
late_receipt_received: 'Teşekkürler[ {name}]. Bu, iptalden sonra ulaştı. Kontrol edip size döneceğiz.'
late_receipt_rejected: 'Üzgünüz[ {name}], {amount} tutarında bir ödeme bulamadığımız için iptal geçerli. Bir yanlışlık varsa bize yazın.'
