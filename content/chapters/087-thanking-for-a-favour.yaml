id: 87
title:
  ar: الدعاء لمن صنع إليك معروفا
  en: Thanking someone for a kindness
topics: [people]
keywords:
  ar: [شكرا, شكر الناس, رد الجميل, من ساعدك, من أحسن إليك, هدية, المعروف]
  en: [thank you, thanks, favour, favor, someone helped me, gratitude, gift, appreciation]
  latin: [jazakallah, jazakallah khair, jazakallahu khairan, shukran, shukriya, ehsan]
entries:
  - number: 198
    sources: [Tirmidhi 2035]
    items:
      - id: 1981
        aliases: [jazakallah khair, jazakallahu khayran]
        text: >-
          جَزَاكَ اللَّهُ خَيْرًا.
        meaning: >-
          May Allah reward you with good.
