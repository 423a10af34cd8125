id: 92
title:
  ar: دعاء الخوف من الشرك
  en: Fear of associating partners with Allah
topics: [distress]
keywords:
  ar: [الرياء, الشرك الخفي, الشرك الأصغر, الإخلاص, التوحيد, النية]
  en: [showing off, sincerity, idolatry, polytheism, hidden shirk, pure intention]
  latin: [shirk, shirk se bachne ki dua, riya, riyakari, syirik, tawhid]
entries:
  - number: 203
    sources: [al-Adab al-Mufrad 716]
    items:
      - id: 2031
        text: >-
          اللَّهُمَّ إِنِّي أَعُوذُ بِكَ أَنْ أُشْرِكَ بِكَ وَأَنَا أَعْلَمُ، وَأَسْتَغْفِرُكَ لِمَا لَا أَعْلَمُ.
        meaning: >-
          O Allah, I seek refuge in You from knowingly associating partners with You, and I ask
          Your forgiveness for what I do not know.
