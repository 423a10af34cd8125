id: 15
title:
  ar: أذكار الأذان
  en: The call to prayer (adhan)
topics: [prayer]
keywords:
  ar: [بعد الأذان, سماع الأذان, الترديد مع المؤذن, إجابة المؤذن, بين الأذان والإقامة, النداء للصلاة, الوسيلة, الأدان]
  en: [after the adhan, hearing the adhan, answering the call to prayer, repeating after the muezzin, between adhan and iqamah]
  latin: [adhan, azan, athan, azaan, adzan, ezan, iqamah, iqamat, azan ke baad ki dua, azan ka jawab]
entries:
  - number: 22
    sources: [Bukhari 611, Muslim 385]
    items:
      - id: 221
        text: >-
          لَا حَوْلَ وَلَا قُوَّةَ إِلَّا بِاللَّهِ.
        meaning: >-
          There is no power and no strength except through Allah.
        note:
          ar: 'يقول مثل ما يقول المؤذن، إلا في «حي على الصلاة، وحي على الفلاح» فيقول:'
          en: 'Repeat what the muezzin says, except at “Come to prayer” (hayya ‘alas-salah) and “Come to success” (hayya ‘alal-falah), when you say:'
  - number: 23
    sources: [Muslim 386]
    items:
      - id: 231
        text: >-
          وَأَنَا أَشْهَدُ أَنْ لَا إِلَهَ إِلَّا اللَّهُ وَحْدَهُ لَا شَرِيكَ لَهُ، وَأَنَّ مُحَمَّدًا عَبْدُهُ وَرَسُولُهُ، رَضِيتُ بِاللَّهِ رَبًّا، وَبِمُحَمَّدٍ رَسُولًا، وَبِالْإِسْلَامِ دِينًا.
        meaning: >-
          I too bear witness that there is no god but Allah alone, with no partner, and that
          Muhammad is His servant and His Messenger. I am content with Allah as my Lord, with
          Muhammad as my Messenger, and with Islam as my religion.
        note:
          ar: يقول ذلك عقب تشهد المؤذن.
          en: Said just after the muezzin calls out the testimony of faith.
  - number: 24
    sources: [Muslim 384]
    items:
      - id: 241
        kind: guidance
        text: >-
          يُصَلِّي عَلَى النَّبِيِّ صَلَّى اللَّهُ عَلَيْهِ وَسَلَّمَ بَعْدَ فَرَاغِهِ مِنْ إِجَابَةِ الْمُؤَذِّنِ.
        meaning: >-
          When you have finished answering the muezzin, ask for blessings upon the Prophet (peace and blessings be upon him).
  - number: 25
    sources: [Bukhari 614, Bayhaqi 1/410]
    uncheckedSources: [Bayhaqi 1/410]
    items:
      - id: 251
        name: { ar: دعاء الوسيلة, en: The supplication of al-Wasilah }
        aliases: [الدعاء بعد الأذان, dua after adhan, dua e wasila, waseela]
        text: >-
          اللَّهُمَّ رَبَّ هَذِهِ الدَّعْوَةِ التَّامَّةِ، وَالصَّلَاةِ الْقَائِمَةِ، آتِ مُحَمَّدًا الْوَسِيلَةَ وَالْفَضِيلَةَ، وَابْعَثْهُ مَقَامًا مَحْمُودًا الَّذِي وَعَدْتَهُ، إِنَّكَ لَا تُخْلِفُ الْمِيعَادَ.
        meaning: >-
          O Allah, Lord of this perfect call and of the prayer about to be held, give Muhammad
          al-Wasilah (a station in Paradise) and surpassing rank, and raise him to the praised
          standing that You have promised him. Truly, You do not break Your promise.
        note:
          ar: يقوله بعد الأذان. والجملة الأخيرة من رواية البيهقي.
          en: Said after the adhan. The last sentence is from al-Bayhaqi’s narration.
  - number: 26
    sources: [Abu Dawud 521, Tirmidhi 3594]
    items:
      - id: 261
        kind: guidance
        text: >-
          يَدْعُو لِنَفْسِهِ بَيْنَ الْأَذَانِ وَالْإِقَامَةِ، فَإِنَّ الدُّعَاءَ حِينَئِذٍ لَا يُرَدُّ.
        meaning: >-
          Supplicate for yourself between the adhan and the iqamah, for a supplication made at that time is not turned away.
