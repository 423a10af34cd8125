id: 116
title:
  ar: التكبير إذا أتى الركن الأسود
  en: The takbir at the Black Stone
topics: [hajj]
keywords:
  ar: [الحجر الأسود, الطواف, الكعبة, استلام الحجر, بداية الشوط, الحج, العمرة]
  en: [Black Stone, circling the Kaaba, starting tawaf, circumambulation, pilgrimage]
  latin: [hajar al-aswad, hajr e aswad, tawaf, tawaaf ki dua, istilam, kaaba, kabah, hajj, umrah]
entries:
  - number: 234
    sources: [Bukhari 1613]
    items:
      - id: 2341
        text: >-
          اللَّهُ أَكْبَرُ.
        meaning: >-
          Allah is the Greatest.
        note:
          ar: >-
            طاف النبي صلى الله عليه وسلم بالبيت على بعير، كلما أتى الركن أشار إليه بشيء عنده وكبر.
            والمراد بالشيء المحجن.
          en: >-
            The Prophet (peace and blessings be upon him) went round the House on a camel. Each
            time he came to the Corner, he pointed at it with something he had with him and said
            the takbir. What he had was a hooked staff.
