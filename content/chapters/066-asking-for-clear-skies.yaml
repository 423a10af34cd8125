id: 66
title:
  ar: من أدعية الاستصحاء
  en: Asking for the rain to clear
topics: [nature]
keywords:
  ar: [مطر شديد, إيقاف المطر, كثرة المطر, السيول, فيضان, أمطار غزيرة, الصحو]
  en: [heavy rain, too much rain, stop the rain, flood, flooding, clear skies, monsoon]
  latin: [istisha, barish rokne ki dua, tez barish, sailab, selab, hawalayna wala alayna]
entries:
  - number: 174
    sources: [Bukhari 1014, Muslim 897]
    items:
      - id: 1741
        text: >-
          اللَّهُمَّ حَوَالَيْنَا وَلَا عَلَيْنَا، اللَّهُمَّ عَلَى الْآكَامِ وَالظِّرَابِ، وَبُطُونِ الْأَوْدِيَةِ، وَمَنَابِتِ الشَّجَرِ.
        meaning: >-
          O Allah, around us and not upon us. O Allah, upon the high ground and the hills, the
          valley floors and the places where trees grow.
