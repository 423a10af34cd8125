id: 59
title:
  ar: الدعاء بعد دفن الميت
  en: After the burial
topics: [sickness]
keywords:
  ar: [بعد الدفن, التثبيت, سؤال الملكين, سؤال القبر, الاستغفار للميت, الوقوف عند القبر]
  en: [graveside, buried, questioning in the grave, after the funeral, steadfastness for the deceased]
  latin: [dafn, dafan ke baad ki dua, tadfeen ke baad, qabar par dua, tathbit, munkar nakir]
entries:
  - number: 164
    sources: [Abu Dawud 3221]
    items:
      - id: 1641
        text: >-
          اللَّهُمَّ اغْفِرْ لَهُ، اللَّهُمَّ ثَبِّتْهُ.
        meaning: >-
          O Allah, forgive him. O Allah, make him steadfast.
        note:
          ar: >-
            كان النبي صلى الله عليه وسلم إذا فرغ من دفن الميت وقف عليه وقال: «استغفروا لأخيكم، وسلوا
            له التثبيت، فإنه الآن يسأل». وللمرأة يقال: «اللَّهُمَّ اغْفِرْ لَهَا، اللَّهُمَّ
            ثَبِّتْهَا».
          en: >-
            When the Prophet (peace and blessings be upon him) had finished burying someone, he
            would stand by the grave and say: “Seek forgiveness for your brother and ask that he be
            made steadfast, for he is now being questioned.” For a woman say “lahā” and
            “thabbit-hā”.
