id: 90
title:
  ar: الدعاء لمن عرض عليك ماله
  en: For someone who offers you their wealth
topics: [people]
keywords:
  ar: [عرض المال, مساعدة مالية, من أعطاك فلوسا, الكرم, البركة في المال, المتبرع]
  en: [offered money, financial help, generosity, donor, benefactor, blessing in family and wealth]
  latin: [maal mein barkat, paise dene wale ke liye dua, maal ki peshkash, barakah, fi ahlika wa malika]
entries:
  - number: 201
    sources: [Bukhari 2049]
    items:
      - id: 2011
        text: >-
          بَارَكَ اللَّهُ لَكَ فِي أَهْلِكَ وَمَالِكَ.
        meaning: >-
          May Allah bless you in your family and your wealth.
