id: 123
title:
  ar: ما يفعل من أتاه أمر يسره
  en: Prostrating in thanks for good news
topics: [praise]
keywords:
  ar: [سجود الشكر, سجدة الشكر, شكر الله, النعمة, البشارة, النجاح, الفرح, خبر سار]
  en: [prostration of gratitude, thanking Allah, grateful, thankful, good news, success, happy, celebration]
  latin: [sujud ash-shukr, sajdah shukr, sajda e shukar, shukr, shukrana, khushkhabri]
entries:
  - number: 242
    sources: [Ibn Majah 1394]
    items:
      - id: 2421
        kind: guidance
        name: { ar: سجود الشكر, en: The prostration of thanks }
        aliases: [sujud ash-shukr, sajdat ash-shukr, سجدة الشكر]
        text: >-
          كَانَ النَّبِيُّ صَلَّى اللَّهُ عَلَيْهِ وَسَلَّمَ إِذَا أَتَاهُ أَمْرٌ يَسُرُّهُ أَوْ يُسَرُّ بِهِ خَرَّ سَاجِدًا شُكْرًا لِلَّهِ
          تَبَارَكَ وَتَعَالَى.
        meaning: >-
          When something came to the Prophet (peace and blessings be upon him) that pleased him,
          or that he was glad of, he would fall down in prostration in thanks to Allah, blessed
          and exalted is He.
