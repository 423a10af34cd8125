id: 72
title:
  ar: التعريض بالدعاء لطلب الطعام أو الشراب
  en: Hinting at a need for food or drink
topics: [food]
keywords:
  ar: [الدعاء لمن سقاك, الدعاء لمن أطعمك, الجوع, العطش, جوعان, عطشان, طلب الماء]
  en: [hungry, thirsty, someone gives you water, someone feeds you, offered a drink, asking for food]
  latin: [khilane wale ke liye dua, pani pilane wale ki dua, bhook, pyas, atim man atamani]
entries:
  - number: 183
    sources: [Muslim 2055]
    items:
      - id: 1831
        text: >-
          اللَّهُمَّ أَطْعِمْ مَنْ أَطْعَمَنِي، وَاسْقِ مَنْ سَقَانِي.
        meaning: >-
          O Allah, feed whoever feeds me, and give drink to whoever gives me drink.
