id: 81
title:
  ar: الدعاء قبل إتيان الزوجة
  en: Before marital intimacy
topics: [home]
keywords:
  ar: [الجماع, دعاء الجماع, المعاشرة الزوجية, العلاقة الزوجية, العلاقة الحميمة, الدخلة]
  en: [intercourse, sex, marital relations, husband and wife, making love, trying to conceive]
  latin: [jima, jimaa, humbistari ki dua, hambistari, sohbat ki dua, mubashrat]
entries:
  - number: 192
    sources: [Bukhari 141, Muslim 1434]
    items:
      - id: 1921
        text: >-
          بِسْمِ اللَّهِ، اللَّهُمَّ جَنِّبْنَا الشَّيْطَانَ، وَجَنِّبِ الشَّيْطَانَ مَا رَزَقْتَنَا.
        meaning: >-
          In the name of Allah. O Allah, keep Satan away from us, and keep Satan away from what You
          grant us.
