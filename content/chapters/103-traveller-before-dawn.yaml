id: 103
title:
  ar: دعاء المسافر إذا أسحر
  en: A traveller’s words before dawn
topics: [travel]
keywords:
  ar: [وقت السحر في السفر, السفر ليلا, آخر الليل, قبل الفجر, الأسحار]
  en: [night journey, travelling at dawn, overnight travel, daybreak on the road, last part of the night]
  latin: [sahar, safar mein sehri ke waqt, musafir ki subah ki dua, raat ka safar, samia samiun]
entries:
  - number: 215
    sources: [Muslim 2718]
    items:
      - id: 2151
        text: >-
          سَمَّعَ سَامِعٌ بِحَمْدِ اللَّهِ، وَحُسْنِ بَلَائِهِ عَلَيْنَا، رَبَّنَا صَاحِبْنَا، وَأَفْضِلْ عَلَيْنَا، عَائِذًا بِاللَّهِ مِنَ
          النَّارِ.
        meaning: >-
          Let whoever hears make known our praise of Allah and His gracious favour to us. Our Lord,
          accompany us and be bountiful to us. I say this seeking refuge in Allah from the Fire.
        note:
          ar: >-
            تقرأ الكلمة الأولى بوجهين: «سَمَّعَ» أي بلغ السامع قولي هذا لغيره، و«سَمِعَ» أي شهد شاهد
            على حمدنا لله على نعمه.
          en: >-
            The first word has two readings: “sammaʿa”, let whoever hears pass these words on, and
            “samiʿa”, let a witness testify that we praise Allah for His blessings.
