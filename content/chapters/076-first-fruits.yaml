id: 76
title:
  ar: الدعاء عند رؤية باكورة الثمر
  en: Seeing the season’s first fruit
topics: [food, nature]
keywords:
  ar: [أول الثمار, الفاكهة, الحصاد, المحصول, فاكهة الموسم, الزرع, الرطب]
  en: [harvest, new fruit, crops, first dates, orchard, garden, farm]
  latin: [naya phal dekhne ki dua, pehla phal, mausam ka phal, fasal, thamar]
entries:
  - number: 187
    sources: [Muslim 1373]
    items:
      - id: 1871
        text: >-
          اللَّهُمَّ بَارِكْ لَنَا فِي ثَمَرِنَا، وَبَارِكْ لَنَا فِي مَدِينَتِنَا، وَبَارِكْ لَنَا فِي صَاعِنَا، وَبَارِكْ لَنَا فِي
          مُدِّنَا.
        meaning: >-
          O Allah, bless our fruit for us, bless our city for us, bless our sa’ for us, and bless
          our mudd for us.
        note:
          ar: الصاع والمد مكيالان يكال بهما الطعام.
          en: The sa’ and the mudd are measures used for food such as grain and dates.
